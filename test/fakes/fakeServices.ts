import { createFakeApi } from './fakeApi';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeVinReader } from './fakeVinReader';

/** `AppServices`, plus `api`, which controls `apiClient`. */
export function createFakeServices(overrides = {}) {
  const api = createFakeApi();
  return {
    api,
    apiClient: api.client,
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    haptics: { play: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    locationProvider: createFakeLocationProvider(),
    network: createFakeNetwork(),
    sharing: { shareText: jest.fn(async () => 'shared') },
    vinReader: createFakeVinReader(),
    ...overrides,
  };
}
