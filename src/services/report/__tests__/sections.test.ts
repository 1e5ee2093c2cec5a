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
  [['Silverado', 'Silverado 1500'], 'Searched as: “Silverado”, “Silverado 1500”'],
  [
    ['F150 Pickup 2WD', 'F150 Pickup 4WD', 'F150 Raptor 4WD'],
    'Searched as: “F150 Pickup 2WD”, “F150 Pickup 4WD” and 1 more',
  ],
  [
    ['F150 2.7L 4WD GVWR>6799 LBS Payload Package', 'F150'],
    'Searched as: “F150 2.7L 4WD GVWR>6799 LBS Payload Package” and 1 more',
  ],
])('lists the searched names %j', (names, expectedLine) => {
  expect(formatSearchedNames(names)).toBe(expectedLine);
});
