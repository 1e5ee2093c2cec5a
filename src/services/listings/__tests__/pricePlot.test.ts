import { buildPricePlot } from '../pricePlot';

it('positions a price between the lowest and the highest', () => {
  expect(buildPricePlot(11_000, [10_000, 14_000]).getPosition(11_000)).toBe(0.25);
});

it('extends the axis to a car that costs more than all the others', () => {
  expect(buildPricePlot(249_900, [31_000, 44_000])).toMatchObject({
    lowest: 31_000,
    highest: 249_900,
  });
});

it('centres prices that are all the same', () => {
  expect(buildPricePlot(9_995, [9_995, 9_995]).getPosition(9_995)).toBe(0.5);
});
