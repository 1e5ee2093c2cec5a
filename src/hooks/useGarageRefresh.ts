import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../i18n';
import { useGarage } from '../store/garageStore';
import { showToast } from '../store/toastStore';
import { checkRecalls, isCheckDue } from './background/checkRecalls';
import type { TaskContext } from './background/runTasks';
import { useOnlineTask } from './background/useOnlineTask';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

function checkDueEntries(context: TaskContext): Promise<boolean> {
  return checkRecalls(context, useGarage.getState().entries.filter(isCheckDue));
}

/** Checks the due entries while the Garage is in view. `refreshAll` checks every entry. */
export function useGarageRefresh(): { isRefreshing: boolean; refreshAll: () => Promise<void> } {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useOnlineTask(checkDueEntries, { isEnabled: useIsFocused() });

  async function refreshAll(): Promise<void> {
    setIsRefreshing(true);
    const { entries } = useGarage.getState();
    const isComplete = await checkRecalls({ services, queryClient }, entries, true);
    setIsRefreshing(false);
    const failure = isOnline ? 'failed' : 'offline';
    showToast({ message: t(`garage.refreshOutcome.${isComplete ? 'done' : failure}`) });
  }

  return { isRefreshing, refreshAll };
}
