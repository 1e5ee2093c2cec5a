import { isUnsupportedVinError } from '../../api/ApiError';
import { buildVinResource } from '../../api/report';
import { t } from '../../i18n';
import {
  removeRecentLookup,
  resolvePendingLookup,
  useRecentLookups,
} from '../../store/recentLookupsStore';
import { showToast } from '../../store/toastStore';
import { buildResourceQuery } from '../resourceQuery';
import { runTasks, type TaskContext } from './runTasks';

/** An unsupported VIN is removed. After any other failure, the lookup stays pending. */
export async function decodePendingLookups({
  services,
  queryClient,
  signal,
}: TaskContext): Promise<void> {
  async function decodeVin(vin: string): Promise<void> {
    try {
      const query = buildResourceQuery(services, buildVinResource(vin));
      await resolvePendingLookup({ ...(await queryClient.fetchQuery(query)), vin });
    } catch (error) {
      if (!isUnsupportedVinError(error)) throw error;
      await removeRecentLookup(vin);
      showToast({ message: t('garage.pendingVinUnsupported', { vin }) });
    }
  }

  const vins = useRecentLookups
    .getState()
    .lookups.flatMap((lookup) => (lookup.status === 'pending' ? [lookup.vin] : []));
  await runTasks(vins, decodeVin, signal);
}
