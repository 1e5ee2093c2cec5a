import { buildReportResources } from '../../api/report';
import type { Resource } from '../../api/resource';
import { useGarage } from '../../store/garageStore';
import { buildResourceQuery, isComplete, readDeviceCopy } from '../resourceQuery';
import { checkRecalls } from './checkRecalls';
import { decodeSavedVins } from './decodeSavedVins';
import { runTasks, type TaskContext } from './runTasks';

/** Gives each new entry its vehicle and recall count, then downloads the sections that the device lacks. */
export async function downloadSavedReports(context: TaskContext): Promise<void> {
  const { services, queryClient, signal } = context;
  await decodeSavedVins(context);
  const { entries } = useGarage.getState();
  if (entries.length === 0) return;
  const uncheckedEntries = entries.filter(({ lastCheckedAt }) => lastCheckedAt === null);
  await checkRecalls(context, uncheckedEntries);
  const storedKeys = await services.responseCache.listKeys();

  async function isStored(resource: Resource<object>): Promise<boolean> {
    if (!storedKeys.has(resource.url)) return false;
    if (!resource.isComplete) return true;
    const copy = await readDeviceCopy(services, resource);
    return copy !== null && isComplete(resource, copy);
  }

  async function downloadIfMissing(resource: Resource<object>): Promise<void> {
    if (await isStored(resource)) return;
    // As a query, it shares a request that an open report has in flight.
    await queryClient.fetchQuery({ ...buildResourceQuery(services, resource), staleTime: 0 });
  }

  const resources = entries.flatMap(({ query }) => buildReportResources(query));
  const resourcesByUrl = new Map(resources.map((resource) => [resource.url, resource]));
  await runTasks([...resourcesByUrl.values()], downloadIfMissing, signal);
}
