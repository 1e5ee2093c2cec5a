import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../services/device/network';

/** Makes stale and failed queries load again on reconnect, and on return to the foreground. */
export function useQueryTriggers(network: NetworkMonitor): void {
  useEffect(
    () => onlineManager.setEventListener((setOnline) => network.subscribe(setOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
