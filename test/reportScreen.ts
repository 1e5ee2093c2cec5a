import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerReport, VIN } from './factories/report';
import { createFakeServices } from './fakes/fakeServices';
import { renderApp } from './renderApp';

/** Fake services whose API answers the whole report, with `responses` replacing some paths. */
export function createReportServices(responses = {}) {
  const services = createFakeServices();
  registerReport(services.api);
  Object.entries(responses).forEach(([path, body]) => services.api.respondWith(path, body));
  return services;
}

export function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

/** Opens the report of `VIN` at `focus`, and waits until the shown section has loaded or failed. */
export async function openReport(services, focus = {}) {
  await renderApp(services, 'Report', { vin: VIN, ...focus });
  await screen.findByRole('tab', { name: 'Overview' });
  await waitUntilLoaded();
}

export async function openSection(name) {
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
  await waitUntilLoaded();
}

export const getTile = (title) => screen.getByRole('button', { name: title });

export function fireButtonPress(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export const getComplaintList = () => screen.UNSAFE_getByType(FlashList);

/** Jest has no layout to scroll through, so this calls the list's handler for reaching its end. */
export async function loadNextComplaintPage() {
  act(() => void getComplaintList().props.onEndReached());
  await waitUntilLoaded();
}
