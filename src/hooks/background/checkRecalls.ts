import { buildRecallsResource } from '../../api/report';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { recordRecallCheck, useGarage } from '../../store/garageStore';
import { buildResourceQuery, isExpired, refreshResource } from '../resourceQuery';
import { runTasks, type TaskContext } from './runTasks';

export function isCheckDue({ lastCheckedAt }: GarageEntry): boolean {
  return lastCheckedAt === null || isExpired(lastCheckedAt);
}

/**
 * Updates the recall counts of `entries`, and returns whether every check gave a count.
 * With `isForced`, the server is asked even if the device has a fresh copy.
 */
export function checkRecalls(
  { services, queryClient, signal }: TaskContext,
  entries: GarageEntry[],
  isForced = false,
): Promise<boolean> {
  async function checkEntry({ id, query }: GarageEntry): Promise<void> {
    const resource = buildRecallsResource(query);
    const response = await (isForced
      ? refreshResource(services, queryClient, resource)
      : queryClient.fetchQuery(buildResourceQuery(services, resource)));
    if (!response.isModelMatched) throw new Error('recall check has isModelMatched=false');
    // A decode may have replaced the entry's vehicle meanwhile.
    const isCurrent = useGarage.getState().entries.some((entry) => entry.query === query);
    if (isCurrent) await recordRecallCheck(id, response);
  }
  return runTasks(entries, checkEntry, signal);
}
