import { z } from 'zod';
import {
  buildVehicleQuery,
  getVehicleId,
  type VehicleQuery,
  vehicleQuerySchema,
  vinSchema,
} from '../services/vehicle/vehicleQuery';
import { createPersistedStore } from './createPersistedStore';

const MAX_LOOKUP_COUNT = 10;

const lookupFields = { id: z.string(), createdAt: z.iso.datetime() };
const lookupSchema = z.discriminatedUnion('status', [
  z.object({ ...lookupFields, status: z.literal('decoded'), query: vehicleQuerySchema }),
  z.object({ ...lookupFields, status: z.literal('pending'), vin: vinSchema }),
]);

export type RecentLookup = z.infer<typeof lookupSchema>;

export const recentLookupsStore = createPersistedStore<{ lookups: RecentLookup[] }>(
  {
    key: 'lotlantern.recentLookups',
    version: 1,
    schema: z.object({ lookups: z.array(lookupSchema) }),
  },
  { lookups: [] },
);

export const useRecentLookups = recentLookupsStore.useStore;

function prependLookup(lookup: RecentLookup): Promise<boolean> {
  return recentLookupsStore.update(({ lookups }) => ({
    lookups: [lookup, ...lookups.filter(({ id }) => id !== lookup.id)].slice(0, MAX_LOOKUP_COUNT),
  }));
}

export function addRecentLookup(query: VehicleQuery): Promise<boolean> {
  return prependLookup({
    id: getVehicleId(query),
    status: 'decoded',
    query: buildVehicleQuery(query),
    createdAt: new Date().toISOString(),
  });
}

/** Keeps a VIN that could not be decoded yet. */
export function addPendingLookup(vin: string): Promise<boolean> {
  return prependLookup({ id: vin, status: 'pending', vin, createdAt: new Date().toISOString() });
}

export function clearRecentLookups(): Promise<boolean> {
  return recentLookupsStore.update(() => ({ lookups: [] }));
}
