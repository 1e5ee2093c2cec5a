import { z } from 'zod';
import {
  buildVehicleQuery,
  getVehicleId,
  hasDecodeHints,
  type VehicleQuery,
  vehicleQuerySchema,
} from '../vehicle/vehicleQuery';

export const MAX_ENTRY_COUNT = 100;
export const MAX_NOTE_LENGTH = 500;

export const garageEntrySchema = z.object({
  id: z.string(),
  query: vehicleQuerySchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  /** The asking price in dollars. */
  price: z.number().positive().nullable(),
  /** The odometer reading in miles. */
  mileage: z.number().nonnegative().nullable(),
  savedAt: z.iso.datetime(),
  /** Null until a check has succeeded and matched the model. */
  lastRecallCount: z.number().int().nonnegative().nullable(),
  /** When the server fetched the recalls that `lastRecallCount` counts. */
  lastCheckedAt: z.iso.datetime().nullable(),
  hasNewRecall: z.boolean(),
});

export type GarageEntry = z.infer<typeof garageEntrySchema>;

/** The fields that the shopper edits. */
export type EntryDetails = Pick<GarageEntry, 'note' | 'price' | 'mileage'>;

export type Offer = Partial<Pick<GarageEntry, 'price' | 'mileage'>>;

export function buildGarageEntry(query: VehicleQuery, { price, mileage }: Offer): GarageEntry {
  return {
    id: getVehicleId(query),
    query: buildVehicleQuery(query),
    note: '',
    price: price || null,
    mileage: mileage ?? null,
    savedAt: new Date().toISOString(),
    lastRecallCount: null,
    lastCheckedAt: null,
    hasNewRecall: false,
  };
}

/** Replaces a dealer's description with `decodedQuery`. Its recall count was of another search. */
export function applyVinDecode(entry: GarageEntry, decodedQuery: VehicleQuery): GarageEntry {
  if (hasDecodeHints(entry.query) || !hasDecodeHints(decodedQuery)) return entry;
  const query = buildVehicleQuery({ ...entry.query, ...decodedQuery });
  return { ...entry, query, lastRecallCount: null, lastCheckedAt: null };
}
