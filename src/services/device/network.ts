import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is not used: the API may be on a local network without internet access.
    const handleState = (state: NetworkState) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(handleState, () => listener(true));
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
