import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is not used: the API may be on a local network without internet access.
    const handleState = (state: NetworkState) => listener(state.isConnected !== false);
    const readNetworkState = () => getNetworkStateAsync().then(handleState, () => listener(true));
    void readNetworkState();
    const subscriptions = [
      addNetworkStateListener(handleState),
      // A suspended app can miss a change, and would then refuse every request as offline.
      AppState.addEventListener('change', (status) => status === 'active' && readNetworkState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
