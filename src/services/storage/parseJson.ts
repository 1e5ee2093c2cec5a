/** Returns undefined if `text` is not JSON, so that a schema treats it as any other invalid value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
