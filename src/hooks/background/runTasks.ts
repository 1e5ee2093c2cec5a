import type { QueryClient } from '@tanstack/react-query';
import createLimit from 'p-limit';
import { toApiError } from '../../api/ApiError';
import type { Services } from '../useServices';

/** Leaves connections free for the screen that the shopper is reading. */
const MAX_CONCURRENT_TASKS = 3;

export interface TaskContext {
  services: Services;
  queryClient: QueryClient;
  signal?: AbortSignal;
}

/**
 * Runs `task` for a few `items` at a time, and returns whether it succeeded for all of them.
 * Items that have not started are skipped once the server is out of reach or `signal` aborts.
 */
export async function runTasks<Item>(
  items: Item[],
  task: (item: Item) => Promise<unknown>,
  signal?: AbortSignal,
): Promise<boolean> {
  const limit = createLimit(MAX_CONCURRENT_TASKS);
  let isDisconnected = false;

  function handleFailure(error: Error): false {
    const { kind, body } = toApiError(error);
    // A timeout with a body is the server's answer about one slow source.
    isDisconnected ||= ['offline', 'unreachable', 'timeout'].includes(kind) && body === undefined;
    return false;
  }

  const runTask = (item: Item) =>
    isDisconnected || signal?.aborted ? false : task(item).then(() => true, handleFailure);

  return (await Promise.all(items.map((item) => limit(runTask, item)))).every(Boolean);
}
