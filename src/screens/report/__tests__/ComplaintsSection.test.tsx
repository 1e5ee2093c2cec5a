import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildComplaint,
  buildComplaintsResponse,
  registerComplaintPages,
} from '../../../../test/factories/report';
import {
  createReportServices,
  getComplaintList,
  loadNextComplaintPage,
  openReport,
  fireButtonPress,
  waitUntilLoaded,
} from '../../../../test/reportScreen';

async function openComplaints(response = buildComplaintsResponse()) {
  const services = createReportServices({ '/complaints': response });
  await openReport(services, { section: 'complaints' });
  return services;
}

const respondToFilter = (name, filteredFields) => (parameters) =>
  buildComplaintsResponse(name in parameters ? filteredFields : {});
const getLastParameters = (services) => services.api.getRequests('/complaints').at(-1).parameters;

it('shows the totals and the counts by component', async () => {
  const severityCounts = { crash: 24, fire: 1, injury: 19, death: 2 };

  await openComplaints(buildComplaintsResponse({ severityCounts }));

  expect(screen.getByText('612 owner complaints')).toBeVisible();
  expect(screen.getByText('24 crashes')).toBeVisible();
  expect(screen.getByText('1 fire')).toBeVisible();
  expect(screen.getByText('19 with injuries')).toBeVisible();
  expect(screen.getByText('2 with deaths')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Automatic braking, 190 complaints' })).toBeVisible();
});

it('shows the dates, injuries and deaths of a complaint', async () => {
  const complaints = [buildComplaint({ injuries: 2, deathCount: 1 })];

  await openComplaints(buildComplaintsResponse({ complaints }));

  expect(screen.getByText('Filed Mar 14, 2024 · Happened Mar 10, 2024')).toBeVisible();
  expect(screen.getByText('2 injuries')).toBeVisible();
  expect(screen.getByText('1 death')).toBeVisible();
});

it('shows the rest of a long complaint on a press', async () => {
  const summary = `${'The engine stalled. '.repeat(20)}It was towed.`;
  await openComplaints(buildComplaintsResponse({ complaints: [buildComplaint({ summary })] }));
  expect(screen.queryByText(/It was towed/)).toBeNull();

  fireButtonPress(/More/);

  expect(screen.getByText(/It was towed/)).toBeVisible();
});

it('lists the components after the fourth on request', async () => {
  const componentCounts = [
    ...buildComplaintsResponse().componentCounts,
    { component: 'seats', count: 3 },
  ];
  await openComplaints(buildComplaintsResponse({ componentCounts }));
  expect(screen.queryByText('Seats')).toBeNull();

  fireButtonPress('All 5');

  expect(screen.getByText('Seats')).toBeVisible();
});

it('filters by a component, and keeps the total', async () => {
  const services = await openComplaints(respondToFilter('component', { filteredCount: 58 }));

  fireEvent.press(screen.getByRole('checkbox', { name: /^Engine/ }));

  expect(await screen.findByText('58 complaints match')).toBeVisible();
  expect(screen.getByText('612 owner complaints')).toBeVisible();
  expect(getLastParameters(services)).toMatchObject({ component: 'engine', page: '1' });
});

it('filters by severity', async () => {
  const services = await openComplaints(respondToFilter('severity', { filteredCount: 6 }));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Fire' }));

  expect(await screen.findByText('6 complaints match')).toBeVisible();
  expect(getLastParameters(services).severity).toBe('fire');
});

it('sends one search for a burst of typing', async () => {
  const services = await openComplaints(respondToFilter('search', { filteredCount: 1 }));

  fireEvent.changeText(screen.getByLabelText('Search complaints'), 're');
  fireEvent.changeText(screen.getByLabelText('Search complaints'), ' red\tlight ');

  await screen.findByText('1 complaint matches');
  const searches = services.api
    .getRequests('/complaints')
    .map(({ parameters }) => parameters.search);
  expect(searches).toEqual([undefined, 'red light']);
});

it('restores the list when filters that match nothing are cleared', async () => {
  await openComplaints(respondToFilter('search', { filteredCount: 0, complaints: [] }));
  fireEvent.changeText(screen.getByLabelText('Search complaints'), 'submarine');
  await screen.findByText('No complaints match');

  fireButtonPress('Clear filters');

  expect(await screen.findByText('The engine stalled at a red light.')).toBeVisible();
});

it('shows a failed filter as failed, not as no match', async () => {
  const services = await openComplaints();
  services.api.failWith('/complaints', 502);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Crash' }));

  expect(await screen.findByText("These complaints didn't load")).toBeVisible();
});

it('says that a model with no complaints has none', async () => {
  await openComplaints(buildComplaintsResponse({ totalCount: 0, complaints: [] }));

  expect(screen.getByText('No owner complaints found')).toBeVisible();
});

it.each([17, 0])('marks a list of %i as possibly incomplete', async (totalCount) => {
  await openComplaints(buildComplaintsResponse({ totalCount, mayBeIncomplete: true }));

  expect(screen.getByText(/may be incomplete/i)).toBeVisible();
  expect(screen.queryByText('No owner complaints found')).toBeNull();
});

describe('paging', () => {
  async function openComplaintPages(totalCount) {
    const services = createReportServices();
    registerComplaintPages(services.api, totalCount);
    await openReport(services, { section: 'complaints' });
    return services;
  }

  it('loads pages of 25 until the last', async () => {
    const services = await openComplaintPages(30);

    await loadNextComplaintPage();
    await loadNextComplaintPage();

    expect(getComplaintList().props.data).toHaveLength(30);
    expect(services.api.getRequests('/complaints')).toHaveLength(2);
  });

  it('keeps the loaded rows when a page fails, and loads it on Retry', async () => {
    const services = await openComplaintPages(30);
    services.api.failWith('/complaints', 502);
    await loadNextComplaintPage();
    expect(screen.getByText("More complaints didn't load.")).toBeVisible();
    expect(screen.getByText('Complaint number 1')).toBeVisible();

    registerComplaintPages(services.api, 30);
    fireButtonPress('Retry');

    await waitFor(() => expect(getComplaintList().props.data).toHaveLength(30));
  });

  it('starts a filter at the first page', async () => {
    const services = await openComplaintPages(60);
    await loadNextComplaintPage();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Crash' }));

    await waitUntilLoaded();
    expect(getLastParameters(services)).toMatchObject({ severity: 'crash', page: '1' });
    expect(getComplaintList().props.data).toHaveLength(25);
  });

  it('mounts only the visible rows of 1,000 loaded complaints', async () => {
    await openComplaintPages(1000);

    for (let page = 2; page <= 40; page++) await loadNextComplaintPage();

    expect(getComplaintList().props.data).toHaveLength(1000);
    expect(screen.getAllByText(/^Complaint number/).length).toBeLessThan(15);
  });
});

it('shows an unmatched answer to a filter as a failure, not as no match', async () => {
  await openComplaints(
    respondToFilter('severity', { isModelMatched: false, filteredCount: 0, complaints: [] }),
  );

  fireEvent.press(screen.getByRole('checkbox', { name: 'Fire' }));

  expect(await screen.findByText("These complaints didn't load")).toBeVisible();
  expect(screen.queryByText('No complaints match')).toBeNull();
});
