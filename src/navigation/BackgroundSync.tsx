import { decodePendingLookups } from '../hooks/background/decodePendingLookups';
import { downloadSavedReports } from '../hooks/background/downloadSavedReports';
import { useOnlineTask } from '../hooks/background/useOnlineTask';
import { useGarage } from '../store/garageStore';

/** Mounted beside the screens, so that it starts after the first one appears and outlives them all. */
export function BackgroundSync(): null {
  const entryIds = useGarage(({ entries }) => entries.map(({ id }) => id).join());
  useOnlineTask(decodePendingLookups);
  useOnlineTask(downloadSavedReports, { restartKey: entryIds });
  return null;
}
