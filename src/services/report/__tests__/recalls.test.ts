import { buildRecall } from '../../../../test/factories/report';
import { listUrgentNotices } from '../recalls';

it('gives one notice of each kind, do-not-drive first', () => {
  const notices = listUrgentNotices([
    buildRecall({ campaignId: 'A', isParkOutside: true }),
    buildRecall({ campaignId: 'B', isParkOutside: true, isDoNotDrive: true }),
    buildRecall({ campaignId: 'C' }),
  ]);

  expect(notices).toMatchObject([
    { kind: 'doNotDrive', campaignId: 'B' },
    { kind: 'parkOutside', campaignId: 'A' },
  ]);
});

it.each([
  [{ variantNames: ['RAV4 Hybrid'] }, 'A recall covers some cars of this year: RAV4 Hybrid.'],
  [{ isAftermarket: true }, 'A recall covers a part sold for this model.'],
])('narrows the notice of a recall with %j', (fields, message) => {
  expect(listUrgentNotices([buildRecall({ isDoNotDrive: true, ...fields })])).toMatchObject([
    { message },
  ]);
});

it("prefers the model's own recall to an aftermarket one", () => {
  const notices = listUrgentNotices([
    buildRecall({ campaignId: 'A', isDoNotDrive: true, isAftermarket: true }),
    buildRecall({ campaignId: 'B', isDoNotDrive: true }),
  ]);

  expect(notices).toMatchObject([{ campaignId: 'B' }]);
});
