import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { buildRecallsResponse, registerReport, VEHICLE } from '../../test/factories/report';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { renderApp } from '../../test/renderApp';
import { addRecentLookup } from '../store/recentLookupsStore';

async function renderAppWithRenderError() {
  const services = createFakeServices();
  registerReport(services.api);
  services.api.respondWith('/recalls', buildRecallsResponse({ recalls: [null] }));
  await renderApp(services, 'Checklist', VEHICLE);
  await screen.findByText('Something went wrong');
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

it('shows the recovery screen after a render error', async () => {
  await renderAppWithRenderError();

  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});

it('starts again on Home with the saved data', async () => {
  await addRecentLookup({ year: 2018, make: 'Honda', model: 'Accord' });
  await renderAppWithRenderError();

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByText('2018 Honda Accord')).toBeOnTheScreen();
});

it('shows the recovery screen, not empty lists, when storage cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));

  await renderApp(createFakeServices());

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
