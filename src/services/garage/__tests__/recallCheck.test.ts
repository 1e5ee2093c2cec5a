import {
  buildEntry,
  buildRecallsOfCount,
  OLD_DATE,
  ROGUE,
} from '../../../../test/factories/garage';
import { acknowledgeRecalls, applyRecallCheck } from '../recallCheck';

const ENTRY = buildEntry(ROGUE, { lastRecallCount: 2, lastCheckedAt: OLD_DATE });

it.each([
  [2, 3, true],
  [0, 1, true],
  [2, 2, false],
  [2, 1, false],
  [null, 3, false],
])('sets hasNewRecall for a count from %s to %s to %s', (lastRecallCount, count, hasNewRecall) => {
  const entry = applyRecallCheck({ ...ENTRY, lastRecallCount }, buildRecallsOfCount(count));

  expect(entry).toMatchObject({ lastRecallCount: count, hasNewRecall });
});

it('keeps the flag through a later check', () => {
  const entry = applyRecallCheck({ ...ENTRY, hasNewRecall: true }, buildRecallsOfCount(2));

  expect(entry.hasNewRecall).toBe(true);
});

it('ignores an unmatched answer', () => {
  expect(applyRecallCheck(ENTRY, buildRecallsOfCount(0, { isModelMatched: false }))).toBe(ENTRY);
});

it('ignores an answer that is older than the last check', () => {
  const response = buildRecallsOfCount(1, { fetchedAt: '2024-01-01T12:00:00Z' });

  expect(applyRecallCheck(ENTRY, response)).toBe(ENTRY);
});

it("dates the check by the server's fetch", () => {
  const response = buildRecallsOfCount(2, { fetchedAt: '2024-02-01T07:00:00.123456-05:00' });

  expect(applyRecallCheck(ENTRY, response).lastCheckedAt).toBe('2024-02-01T12:00:00.123Z');
});

it('keeps the flag while only an older list has been seen', () => {
  const entry = acknowledgeRecalls({ ...ENTRY, hasNewRecall: true }, buildRecallsOfCount(1));

  expect(entry.hasNewRecall).toBe(true);
});
