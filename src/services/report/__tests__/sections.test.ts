import { ApiError } from '../../../api/ApiError';
import { formatFailureCause, formatSearchedNames } from '../sections';

it.each([
  ['timeout', "EPA didn't answer in time."],
  ['unreachable', "We couldn't connect. Check your signal."],
  ['failed', "We couldn't get an answer from EPA."],
])('words a failure of kind %s', (kind, expectedCause) => {
  expect(formatFailureCause(new ApiError(kind), 'EPA')).toBe(expectedCause);
});

it.each([
  [[], null],
  [['Silverado', 'Silverado 1500'], 'Searched as: Silverado, Silverado 1500'],
  [[...'ABCDEFGH'], 'Searched as: A, B, C, D and 4 more'],
])('lists the searched names %j', (names, expectedLine) => {
  expect(formatSearchedNames(names)).toBe(expectedLine);
});
