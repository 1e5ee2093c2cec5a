import fc from 'fast-check';
import { buildComplaint, buildComplaintsResponse } from '../../../../test/factories/report';
import { buildExcerpt, splitAtMatch } from '../complaintSearch';
import { joinComplaintPages, rankComponents } from '../complaints';

const buildPage = (ids) =>
  buildComplaintsResponse({ complaints: ids.map((id) => buildComplaint({ id })) });

it('keeps a complaint once if it is on two pages', () => {
  const complaints = joinComplaintPages([buildPage(['1', '2']), buildPage(['2', '3'])]);

  expect(complaints.map(({ id }) => id)).toEqual(['1', '2', '3']);
});

it('leaves a short text whole', () => {
  expect(buildExcerpt('The engine stalled.', 'stall')).toBe('The engine stalled.');
});

it('cuts a long text between words', () => {
  expect(buildExcerpt('stalled '.repeat(50), '')).toMatch(/^(stalled ){18}stalled…$/);
});

it('keeps the match in the excerpt, wherever it is', () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{1,12}$/), { maxLength: 120, size: 'max' });
  const search = fc.stringMatching(/^[0-9][0-9 ]{0,150}[0-9]$/, { size: 'max' });
  const keepsMatch = (before, match, after) => {
    expect(buildExcerpt([...before, match, ...after].join(' '), match)).toContain(match);
  };

  fc.assert(fc.property(words, search, words, keepsMatch), { seed: 1 });
});

it('finds a match in any case, and treats the search as plain text', () => {
  expect(splitAtMatch('The ABS (pump) failed', 'abs (')).toEqual(['The ', 'ABS (', 'pump) failed']);
});

it('ranks "Other" after the named parts', () => {
  const componentCounts = [
    { component: 'other', count: 9 },
    { component: 'engine', count: 5 },
    { component: 'seats', count: 2 },
  ];

  expect(rankComponents(componentCounts).map(({ component }) => component)).toEqual([
    'engine',
    'seats',
    'other',
  ]);
});
