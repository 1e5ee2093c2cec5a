// Metro resolves an imported asset to a module id.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
