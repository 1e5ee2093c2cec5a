import { buildVinResource } from '../../api/report';
import { hasDecodeHints } from '../../services/vehicle/vehicleQuery';
import { recordVinDecode, useGarage } from '../../store/garageStore';
import { buildResourceQuery } from '../resourceQuery';
import { runTasks, type TaskContext } from './runTasks';

/** A listing that is saved before its VIN decodes has the dealer's model name, which may be wrong. */
export async function decodeSavedVins({
  services,
  queryClient,
  signal,
}: TaskContext): Promise<void> {
  async function decodeVin(vin: string): Promise<void> {
    const query = buildResourceQuery(services, buildVinResource(vin));
    await recordVinDecode(vin, await queryClient.fetchQuery(query));
  }

  const vins = useGarage
    .getState()
    .entries.flatMap(({ query }) => (query.vin && !hasDecodeHints(query) ? [query.vin] : []));
  await runTasks(vins, decodeVin, signal);
}
