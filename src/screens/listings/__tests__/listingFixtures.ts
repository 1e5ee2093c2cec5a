import { fireEvent, screen } from '@testing-library/react-native';
import { registerReport } from '../../../../test/factories/report';
import { registerListings } from '../../../../test/fakes/fakeListings';
import { createFakeServices } from '../../../../test/fakes/fakeServices';

export const ROGUE = { year: 2017, make: 'Nissan', model: 'Rogue' };

export function createListingServices(overrides = {}) {
  const services = createFakeServices(overrides);
  registerListings(services.api);
  registerReport(services.api);
  return services;
}

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export function getLastSearch({ api }) {
  return api.getRequests('/listings').at(-1).parameters;
}
