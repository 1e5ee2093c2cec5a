import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildComplaintsResponse,
  buildFuelEconomy,
  buildFuelResponse,
  buildRecall,
  buildRecallsResponse,
  registerReport,
  VEHICLE,
  VIN,
} from '../../../../test/factories/report';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { renderApp } from '../../../../test/renderApp';

const QUERY = { ...VEHICLE, vin: VIN };
const BRAKING_QUESTION = /Has it ever braked by itself/;

let services;

beforeEach(() => {
  services = createFakeServices();
  registerReport(services.api);
});

async function tickBrakingQuestion() {
  await userEvent.press(await screen.findByRole('checkbox', { name: BRAKING_QUESTION }));
  await screen.findByText('1 of 10 done');
}

it('cites the complaints behind a question', async () => {
  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByRole('checkbox', { name: BRAKING_QUESTION })).toHaveTextContent(
    /Automatic braking · 190 owner complaints/,
  );
});

it('shows the items for every car while the rest loads', async () => {
  services.api.deferResponse('/recalls');

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByRole('checkbox', { name: BRAKING_QUESTION })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Match the VIN/ })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('warns against the drive when a do-not-drive recall is listed', async () => {
  services.api.respondWith(
    '/recalls',
    buildRecallsResponse({ recalls: [buildRecall({ isDoNotDrive: true })] }),
  );

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByText(/Don't drive this car until a dealer confirms/)).toBeOnTheScreen();
});

it('says that the list is incomplete when recalls fail', async () => {
  services.api.failWith('/recalls', 504);

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByText('This list is incomplete')).toBeOnTheScreen();
  expect(screen.getByText("Recalls didn't load.")).toBeOnTheScreen();
});

it('says that the list is incomplete when recalls are unmatched', async () => {
  services.api.respondWith(
    '/recalls',
    buildRecallsResponse({ recalls: [], isModelMatched: false }),
  );

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByText("We couldn't match this model's recalls.")).toBeOnTheScreen();
});

it('completes the list when Retry succeeds', async () => {
  services.api.failWith('/complaints', 502);
  await renderApp(services, 'Checklist', QUERY);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  registerReport(services.api);

  await userEvent.press(retryButton);

  expect(await screen.findByRole('checkbox', { name: BRAKING_QUESTION })).toBeOnTheScreen();
  expect(screen.queryByText('This list is incomplete')).not.toBeOnTheScreen();
});

it('adds battery questions when only the fuel record shows an electric car', async () => {
  services.api.respondWith(
    '/fuel',
    buildFuelResponse({ configuration: buildFuelEconomy({ fuelType: 'electricity' }) }),
  );

  await renderApp(services, 'Checklist', { year: 2021, make: 'Tesla', model: 'Model 3' });

  expect(await screen.findByRole('checkbox', { name: /battery health report/ })).toBeOnTheScreen();
});

it('keeps the list and its ticks offline after a restart', async () => {
  await renderApp(services, 'Checklist', QUERY);
  await tickBrakingQuestion();
  screen.unmount();
  services.network.setOnline(false);

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByRole('checkbox', { name: BRAKING_QUESTION })).toBeChecked();
  expect(screen.getByText(/^Saved on/)).toBeOnTheScreen();
});

it("does not show one car's ticks on another of the same model", async () => {
  await renderApp(services, 'Checklist', QUERY);
  await tickBrakingQuestion();
  screen.unmount();

  await renderApp(services, 'Checklist', { ...QUERY, vin: '5N1AT2MV2HC800124' });

  expect(await screen.findByRole('checkbox', { name: BRAKING_QUESTION })).not.toBeChecked();
});

it('opens the complaints that an item cites', async () => {
  await renderApp(services, 'Checklist', QUERY);
  const [link] = await screen.findAllByRole('button', {
    name: /Open the complaints: Electrical system/,
  });

  await userEvent.press(link);

  await waitFor(() =>
    expect(services.api.getRequests('/complaints').at(-1).parameters.component).toBe(
      'electrical_system',
    ),
  );
});

it('copies the VIN before it opens NICB', async () => {
  await renderApp(services, 'Checklist', QUERY);

  await userEvent.press(screen.getByRole('button', { name: 'Open NICB VINCheck' }));

  expect(services.clipboard.writeText).toHaveBeenCalledWith(VIN);
  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.nicb.org/vincheck');
});

it('shares the list with its ticks', async () => {
  await renderApp(services, 'Checklist', QUERY);
  await tickBrakingQuestion();

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Ask the seller\n☑ Has it ever braked by itself for no reason?\n☐ '),
  );
});

it('says in the shared text that the list is incomplete', async () => {
  services.api.failWith('/recalls', 502);
  await renderApp(services, 'Checklist', QUERY);
  await screen.findByText('This list is incomplete');

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("This list is incomplete. Recalls didn't load."),
  );
});

it('says that the list is incomplete when the complaints may be', async () => {
  services.api.respondWith('/complaints', buildComplaintsResponse({ mayBeIncomplete: true }));

  await renderApp(services, 'Checklist', QUERY);

  expect(await screen.findByText("Some of this year's complaints may be missing.")).toBeVisible();
});
