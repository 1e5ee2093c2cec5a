import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { deviceLocationProvider } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 30.24567, longitude: -97.76391 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});
afterEach(() => jest.useRealTimers());

it('uses a recent position without starting a new fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceLocationProvider.getCoordinates()).toEqual({ lat: 30.24567, lng: -97.76391 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('asks for low accuracy only', async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);

  await deviceLocationProvider.getCoordinates();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.Low });
});

it('rejects when the phone never answers', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const coordinates = deviceLocationProvider.getCoordinates();
  jest.runOnlyPendingTimers();

  await expect(coordinates).rejects.toThrow('No position within');
});
