import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { registerReport } from '../../../../test/factories/report';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { renderApp } from '../../../../test/renderApp';

const ROGUE = { year: 2017, make: 'Nissan', model: 'Rogue' };
const MODELS_BY_MAKE = { Ford: ['Escape', 'F-150'], Nissan: ['Rogue', 'Rogue Sport'] };

let services;

const buildList = (fields) => ({ fetchedAt: new Date().toISOString(), ...fields });
const findButton = (name) => screen.findByRole('button', { name });

async function openList(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function chooseOption(listName, optionName) {
  await openList(listName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function openReport() {
  await userEvent.press(await screen.findByRole('button', { name: 'See the report' }));
  await screen.findByText('612');
}

beforeEach(() => {
  jest.useFakeTimers();
  // The dropdown opens only once it has measured itself.
  View.prototype.measureInWindow.mockImplementation((callback) => callback(32, 300, 326, 50));
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  services = createFakeServices();
  const { api } = services;
  registerReport(api);
  api.respondWith('/catalog/years', { years: [2018, 2017] });
  api.respondWith('/catalog/makes', buildList({ makes: ['Ford', 'Nissan'] }));
  api.respondWith('/catalog/models', ({ make }) => buildList({ models: MODELS_BY_MAKE[make] }));
  const trims = [{ fuelVehicleId: '38001', label: 'AWD · 2.5L' }];
  api.respondWith('/catalog/trims', buildList({ trims }));
});

afterEach(() => jest.useRealTimers());

it('opens a report without a VIN from a year, a make and a model', async () => {
  await renderApp(services);
  await userEvent.press(screen.getByRole('button', { name: 'Look up by year/make/model' }));

  await chooseOption('Year, Choose a year', '2017');
  await chooseOption('Make, Choose a make', 'Nissan');
  await chooseOption('Model, Choose a model', 'Rogue');
  await openReport();

  expect(services.api.getRequests('/fuel')[0].parameters).toEqual({ ...ROGUE, year: '2017' });
});

it('passes the chosen trim to the report', async () => {
  await renderApp(services, 'Picker', ROGUE);

  await chooseOption('Trim, Any trim', 'AWD · 2.5L');
  await openReport();

  expect(services.api.getRequests('/fuel')[0].parameters.fuelVehicleId).toBe('38001');
});

it('disables and does not request a list until the one before it is chosen', async () => {
  await renderApp(services, 'Picker');

  await findButton('Year, Choose a year');

  expect(await findButton('Make, Choose a make')).toBeDisabled();
  expect(await findButton('See the report')).toBeDisabled();
  expect(services.api.requests.map(({ path }) => path)).toEqual(['/catalog/years']);
});

it('clears the lists after the one that changes', async () => {
  await renderApp(services, 'Picker', ROGUE);
  await chooseOption('Trim, Any trim', 'AWD · 2.5L');

  await chooseOption('Year, 2017', '2018');

  expect(await findButton('Make, Choose a make')).toBeEnabled();
  expect(await findButton('Model, Choose a model')).toBeDisabled();
  expect(await findButton('Trim, Any trim')).toBeDisabled();
});

it('keeps the later lists when the same option is chosen again', async () => {
  await renderApp(services, 'Picker', ROGUE);

  await chooseOption('Make, Nissan', 'Nissan');

  expect(await findButton('Model, Rogue')).toBeEnabled();
});

it("fills in a link's names in the lists' own spelling", async () => {
  await renderApp(services, 'Picker', { year: 2017, make: 'FORD', model: 'f150' });

  expect(await findButton('Model, F-150')).toBeEnabled();
  expect(await findButton('Make, Ford')).toBeEnabled();
});

it('leaves a model that the list lacks unchosen', async () => {
  await renderApp(services, 'Picker', { ...ROGUE, model: 'Skyline' });
  await findButton('Make, Nissan');

  await screen.findByRole('button', { name: 'Model, Choose a model', disabled: false });

  expect(await findButton('See the report')).toBeDisabled();
});

it('searches a list regardless of case and punctuation', async () => {
  await renderApp(services, 'Picker', { year: 2017, make: 'Ford' });
  await openList('Model, Choose a model');

  await userEvent.type(await screen.findByLabelText('Search'), 'f15');

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'F-150' })]);
});

it.each([false, true])(
  'exposes the open list and its chosen row (screen reader: %s)',
  async (isEnabled) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
    await renderApp(services, 'Picker', { year: 2017 });

    await openList('Year, 2017');

    expect(await screen.findByRole('radio', { name: '2017' })).toBeChecked();
    expect(screen.getByLabelText('Year, 2017', { includeHiddenElements: true })).toBeExpanded();
  },
);

it('shows that a list is loading', async () => {
  services.api.deferResponse('/catalog/makes');

  await renderApp(services, 'Picker', { year: 2017 });

  expect(await findButton('Make, Loading…')).toBeBusy();
});

it('shows a failed list as failed, and loads it on Retry', async () => {
  services.api.failWith('/catalog/makes', 502);
  await renderApp(services, 'Picker', { year: 2017, make: 'Nissan' });
  await screen.findByText("The makes didn't load.");
  services.api.respondWith('/catalog/makes', buildList({ makes: ['Nissan'] }));

  await userEvent.press(await findButton('Retry'));

  expect(await screen.findByRole('button', { name: /^Model/, disabled: false })).toBeOnTheScreen();
});

it('says that it is offline, and loads the list on reconnect', async () => {
  services.network.setOnline(false);
  await renderApp(services, 'Picker');
  await screen.findByText(/You're offline/);

  act(() => services.network.setOnline(true));

  expect(await screen.findByRole('button', { name: /^Year/, disabled: false })).toBeOnTheScreen();
});

it('allows the report when the trims fail', async () => {
  services.api.failWith('/catalog/trims', 504);

  await renderApp(services, 'Picker', ROGUE);

  await screen.findByText(/You can go on without one/);
  expect(await findButton('See the report')).toBeEnabled();
});

it('says when a model has no trims', async () => {
  services.api.respondWith('/catalog/trims', buildList({ trims: [] }));

  await renderApp(services, 'Picker', ROGUE);

  expect(await findButton('Trim, No trims listed')).toBeDisabled();
});
