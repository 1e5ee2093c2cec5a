import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import type { TaskContext } from './runTasks';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/**
 * Starts `task` whenever the app comes to be online and in the foreground, or `restartKey`
 * changes, and aborts the previous run. `task` must keep its identity between renders.
 */
export function useOnlineTask(
  task: (context: TaskContext) => Promise<unknown>,
  { isEnabled = true, restartKey = '' } = {},
): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isActive = isEnabled && isOnline && isInForeground;

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    task({ services, queryClient, signal: controller.signal }).catch(console.warn);
    return () => controller.abort();
  }, [task, isActive, restartKey, services, queryClient]);
}
