import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { deviceNetworkMonitor } from '../network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

it('notices a connection that returned while the app was suspended', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  deviceNetworkMonitor.subscribe(listener);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  handleAppStateChange('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
