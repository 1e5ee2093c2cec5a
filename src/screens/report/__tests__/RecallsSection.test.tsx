import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRecall, buildRecallsResponse, VIN } from '../../../../test/factories/report';
import { createReportServices, openReport, fireButtonPress } from '../../../../test/reportScreen';

const SEAT_RECALL = buildRecall({
  campaignId: '17V000002',
  component: 'Seats: recliner',
  summary: 'The recliner may be welded badly.',
  consequence: 'The seat can recline in a crash.',
});

async function openRecalls(recalls, focus = { section: 'recalls' }) {
  const services = createReportServices({ '/recalls': buildRecallsResponse({ recalls }) });
  await openReport(services, focus);
  return services;
}

it('acceptance check 5: a vehicle with no recalls says so, with the disclaimer', async () => {
  await openRecalls([]);

  expect(screen.getByText('No open recalls found')).toBeVisible();
  expect(screen.getByText(/not a vehicle history report/)).toBeVisible();
});

it('counts the recalls on the tab', async () => {
  await openRecalls([buildRecall(), SEAT_RECALL], {});

  expect(screen.getByRole('tab', { name: 'Recalls, 2 listed' })).toHaveTextContent(/2/);
});

it('starts with an urgent recall expanded, and previews the others', async () => {
  await openRecalls([buildRecall({ isParkOutside: true }), SEAT_RECALL]);

  expect(screen.getByRole('button', { name: /Electrical system/ })).toBeExpanded();
  expect(screen.getByRole('button', { name: /Seats: recliner/ })).toHaveTextContent(
    /The seat can recline/,
  );
});

it('shows every field of an only recall', async () => {
  await openRecalls([buildRecall()]);

  expect(screen.getByText('Electrical system: wiring')).toBeVisible();
  expect(screen.getByText('Apr 21, 2021 · 21V000001')).toBeVisible();
  expect(screen.getByText('Water can reach a harness connector and corrode it.')).toBeVisible();
  expect(screen.getByText('The connector can overheat.')).toBeVisible();
  expect(screen.getByText('Dealers replace the connector for free.')).toBeVisible();
});

it('says that the list cannot show repairs', async () => {
  await openRecalls([buildRecall()]);

  expect(screen.getByText(/this model year.*was repaired\. Confirm with a dealer/)).toBeVisible();
});

it('expands another recall on a press', async () => {
  await openRecalls([buildRecall(), SEAT_RECALL]);
  expect(screen.queryByText(SEAT_RECALL.summary)).toBeNull();

  fireButtonPress(/Seats: recliner/);

  expect(screen.getByText(SEAT_RECALL.summary)).toBeVisible();
});

it('opens at the recall that the route names', async () => {
  await openRecalls([buildRecall(), SEAT_RECALL], { campaignId: '17V000002' });

  expect(screen.getByRole('button', { name: /Seats: recliner/ })).toBeExpanded();
  expect(screen.getByRole('button', { name: /Electrical system/ })).toBeCollapsed();
});

it.each([
  [{ isDoNotDrive: true }, 'Do not drive'],
  [{ isParkOutside: true }, 'Park outside'],
  [{ isAftermarket: true }, 'Aftermarket part'],
  [{ variantNames: ['Rogue Hybrid'] }, 'Listed for Rogue Hybrid'],
])('labels a recall with %j', async (fields, label) => {
  await openRecalls([buildRecall(fields)]);

  expect(screen.getByText(label)).toBeVisible();
});

it("copies the VIN and opens NHTSA's recall page", async () => {
  const services = await openRecalls([buildRecall()]);

  await act(async () =>
    fireEvent.press(screen.getByRole('link', { name: 'Check this VIN at NHTSA' })),
  );

  expect(services.clipboard.writeText).toHaveBeenCalledWith(VIN);
  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.nhtsa.gov/recalls');
});
