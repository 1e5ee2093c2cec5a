import { z } from 'zod';
import { buildLenientArraySchema } from '../services/storage/versionedValue';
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
    salvageSchema: z.object({ lookups: buildLenientArraySchema(lookupSchema) }),
  },
  { lookups: [] },
);

export const useRecentLookups = recentLookupsStore.useStore;

function updateLookups(reduce: (lookups: RecentLookup[]) => RecentLookup[]): Promise<boolean> {
  return recentLookupsStore.update(({ lookups }) => ({
    lookups: reduce(lookups).slice(0, MAX_LOOKUP_COUNT),
  }));
}

function excludeLookup(lookups: RecentLookup[], id: string): RecentLookup[] {
  return lookups.filter((lookup) => lookup.id !== id);
}

function buildDecodedLookup(query: VehicleQuery, createdAt: string): RecentLookup {
  return { id: getVehicleId(query), status: 'decoded', query: buildVehicleQuery(query), createdAt };
}

export function addRecentLookup(query: VehicleQuery): Promise<boolean> {
  const lookup = buildDecodedLookup(query, new Date().toISOString());
  return updateLookups((lookups) => [lookup, ...excludeLookup(lookups, lookup.id)]);
}

/** Keeps a VIN that could not be decoded yet. A VIN that is already listed keeps its vehicle. */
export function addPendingLookup(vin: string): Promise<boolean> {
  const createdAt = new Date().toISOString();
  return updateLookups((lookups) => [
    { ...(lookups.find(({ id }) => id === vin) ?? { id: vin, status: 'pending', vin }), createdAt },
    ...excludeLookup(lookups, vin),
  ]);
}

/** Gives the pending lookup of `query.vin` its vehicle, in the same position. */
export function resolvePendingLookup(query: VehicleQuery): Promise<boolean> {
  return updateLookups((lookups) =>
    lookups.map((lookup) =>
      lookup.status === 'pending' && lookup.vin === query.vin
        ? buildDecodedLookup(query, lookup.createdAt)
        : lookup,
    ),
  );
}

export function removeRecentLookup(id: string): Promise<boolean> {
  return updateLookups((lookups) => excludeLookup(lookups, id));
}

export function clearRecentLookups(): Promise<boolean> {
  return updateLookups(() => []);
}

/** Undoes `clearRecentLookups`. Lookups made since then stay on top. */
export function restoreRecentLookups(clearedLookups: RecentLookup[]): Promise<boolean> {
  return updateLookups((lookups) => [
    ...lookups,
    ...clearedLookups.filter(({ id }) => !lookups.some((lookup) => lookup.id === id)),
  ]);
}
