export interface PricePlot {
  lowest: number;
  highest: number;
  /** Where `price` lies on the axis, from 0 at `lowest` to 1 at `highest`. */
  getPosition(price: number): number;
}

/** The axis spans the comparable prices and the car's own, which can be outside them. */
export function buildPricePlot(price: number, comparablePrices: number[]): PricePlot {
  const lowest = Math.min(price, ...comparablePrices);
  const highest = Math.max(price, ...comparablePrices);
  return {
    lowest,
    highest,
    getPosition: (value) => (highest === lowest ? 0.5 : (value - lowest) / (highest - lowest)),
  };
}
