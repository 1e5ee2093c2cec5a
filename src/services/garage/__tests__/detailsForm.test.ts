import { formatDetails, parseDetails } from '../detailsForm';

const STORED = { note: 'Note', price: 13_450, mileage: 74_210 };

it('keeps the exact mileage when only the note changes in metric units', () => {
  const texts = { ...formatDetails(STORED, 'metric'), note: 'Changed\n' };

  expect(parseDetails(texts, STORED, 'metric').details).toEqual({ ...STORED, note: 'Changed' });
});

it("keeps a dealer's mileage of 0, which could not be typed", () => {
  const stored = { ...STORED, mileage: 0 };

  expect(parseDetails(formatDetails(stored, 'us'), stored, 'us').details).toEqual(stored);
});

it('clears an emptied field', () => {
  const texts = { note: '', price: '', mileage: ' ' };

  expect(parseDetails(texts, STORED, 'us').details).toEqual({
    note: '',
    price: null,
    mileage: null,
  });
});

it('gives each invalid field its own error', () => {
  const texts = { note: '', price: 'cheap', mileage: '-5' };

  expect(parseDetails(texts, STORED, 'us').errors).toEqual({
    price: 'Enter a number, like $13,500.',
    mileage: 'Enter a number from 1 to 1,000,000.',
  });
});
