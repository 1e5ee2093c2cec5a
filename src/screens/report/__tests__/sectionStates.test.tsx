import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerReport, registerUnmatchedReport, VIN } from '../../../../test/factories/report';
import { renderApp } from '../../../../test/renderApp';
import { createReportServices, openReport, fireButtonPress } from '../../../../test/reportScreen';

describe.each([
  { section: 'recalls', agency: 'NHTSA', failure: "Recalls didn't load", loaded: '1 recall' },
  {
    section: 'complaints',
    agency: 'NHTSA',
    failure: "Complaints didn't load",
    loaded: '612 owner complaints',
  },
  {
    section: 'ratings',
    agency: 'NHTSA',
    failure: "Crash ratings didn't load",
    loaded: 'Overall rating',
  },
  { section: 'fuel', agency: 'EPA', failure: "Fuel economy didn't load", loaded: '$1,400' },
  {
    section: 'years',
    agency: 'NHTSA',
    failure: "The years didn't load",
    loaded: '2018 drew the most complaints',
  },
])('the $section section', ({ section, agency, failure, loaded }) => {
  it('ends with its source, the searched names and the disclaimer', async () => {
    await openReport(createReportServices(), { section });

    expect(screen.getByText(new RegExp(`^Source: ${agency} · Updated `))).toBeVisible();
    expect(screen.getByText('Searched as: “Rogue”')).toBeVisible();
    expect(screen.getByText(/not a vehicle history report/)).toBeVisible();
  });

  it('shows a skeleton while it loads', async () => {
    const services = createReportServices();
    services.api.deferResponse(`/${section}`);

    await renderApp(services, 'Report', { vin: VIN, section });

    await screen.findByRole('tab', { name: 'Overview' });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that it failed, and loads on Retry', async () => {
    const services = createReportServices();
    services.api.failWith(`/${section}`, 504);
    await openReport(services, { section });
    expect(screen.getByText(failure)).toBeVisible();
    expect(screen.getByText(/didn't answer in time\. That doesn't mean/)).toBeVisible();

    registerReport(services.api);
    fireButtonPress('Retry');

    expect(await screen.findByText(loaded)).toBeVisible();
  });

  it('says that the model is unmatched, and opens the page to check it', async () => {
    const services = createReportServices();
    registerUnmatchedReport(services.api);
    await openReport(services, { section });

    await act(async () => fireEvent.press(screen.getByRole('link', { name: /^Check / })));

    expect(screen.getByText("We couldn't match this model")).toBeVisible();
    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:.+\.gov\//));
  });

  it('keeps its data offline, under the date of the copy', async () => {
    const services = createReportServices();
    await openReport(services, { section });

    act(() => services.network.setOnline(false));

    expect(screen.getByText(/^Saved on /)).toBeVisible();
    expect(screen.getByText(loaded)).toBeVisible();
  });
});

it('says that a section with no copy is offline', async () => {
  const services = createReportServices();
  services.network.setOnline(false);

  await openReport(services, { year: 2017, make: 'Nissan', model: 'Rogue', section: 'recalls' });

  expect(screen.getByText("You're offline")).toBeVisible();
});

it('leads from an unmatched section to the picker, with the vehicle filled in', async () => {
  const fetchedAt = new Date().toISOString();
  const services = createReportServices({
    '/catalog/years': { years: [2017], fetchedAt },
    '/catalog/makes': { makes: ['Nissan'], fetchedAt },
    '/catalog/models': { models: ['Rogue'], fetchedAt },
    '/catalog/trims': { trims: [], fetchedAt },
  });
  registerUnmatchedReport(services.api);
  await openReport(services, { section: 'recalls' });

  fireButtonPress('Look up by year/make/model');

  expect(await screen.findByRole('button', { name: 'Model, Rogue' })).toBeVisible();
});
