import fc from 'fast-check';
import { formatQuantity, parseQuantity, quantities } from '../quantities';

const { annualDistance, askingPrice, fuelPrice, odometer } = quantities;

it.each([
  ['15,000', 15_000, annualDistance],
  ['15000', 15_000, annualDistance],
  [' 15 000 ', 15_000, annualDistance],
  ['$3.50', 3.5, fuelPrice],
  ['3,50', 3.5, fuelPrice],
  ['3.459', 3.459, fuelPrice],
  ['4.', 4, fuelPrice],
  ['.99', 0.99, fuelPrice],
  ['$13,450.00', 13_450, askingPrice],
])('parses "%s" as %d', (text, value, quantity) => {
  expect(parseQuantity(text, quantity, 'us')).toEqual({ value });
});

it.each(['', '$', '.', 'abc', '12k', '1e4', '1.2.3', '1,2,3', '74,21', '74.210', 'Infinity'])(
  'refuses "%s" as a mileage',
  (text) => {
    expect(parseQuantity(text, odometer, 'us').error).toBe('Enter a number, like 74,000.');
  },
);

it.each(['0', '-3.50', '350', '3,459'])('refuses "%s" as a fuel price', (text) => {
  expect(parseQuantity(text, fuelPrice, 'us').error).toBe('Enter a number from $0.50 to $20.00.');
});

it('converts kilometers to miles', () => {
  expect(parseQuantity('20,000', annualDistance, 'metric').value).toBeCloseTo(12_427.42);
});

it('converts a price per liter to a price per gallon', () => {
  expect(parseQuantity('1.00', fuelPrice, 'metric').value).toBeCloseTo(3.785, 3);
});

it('states the limits in metric units', () => {
  expect(parseQuantity('9', fuelPrice, 'metric').error).toBe('Enter a number from $0.13 to $5.28.');
});

describe.each(Object.entries(quantities))('%s', (_, quantity) => {
  const units = fc.constantFrom('us', 'metric');

  it('shows any accepted value again as it was typed', () => {
    const values = fc.double({ min: quantity.minimum, max: quantity.maximum, noNaN: true });
    fc.assert(
      fc.property(values, units, (value, unitSystem) => {
        const text = formatQuantity(value, quantity, unitSystem);

        const parsed = parseQuantity(text, quantity, unitSystem);

        expect(formatQuantity(parsed.value, quantity, unitSystem)).toBe(text);
      }),
      { seed: 1 },
    );
  });

  it('gives an error or a positive number for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789,.$- e') });
    fc.assert(
      fc.property(texts, units, (text, unitSystem) => {
        const { value, error } = parseQuantity(text, quantity, unitSystem);

        expect(error !== undefined || (Number.isFinite(value) && value > 0)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
