import { z } from 'zod';
import type { Vehicle } from '../../api/types';
import { formatVehicleTitle } from './vehicleText';

export const vinSchema = z.string().regex(/^[A-HJ-NPR-Z0-9]{17}$/);

export const MIN_MODEL_YEAR = 1981;

const nameSchema = z.string().trim().min(1).max(80);
const freeTextSchema = z.string().max(200).nullish();

// Numbers are coerced, because links carry them as text.
const vehicleSchema = z.object({
  year: z.coerce.number().int().min(MIN_MODEL_YEAR).max(2100),
  make: nameSchema,
  model: nameSchema,
  series: freeTextSchema,
  trim: freeTextSchema,
  powertrain: z.enum(['gasoline', 'diesel', 'hybrid', 'plug_in_hybrid', 'electric']).nullish(),
  bodyStyle: z
    .enum([
      'sedan',
      'coupe',
      'hatchback',
      'wagon',
      'convertible',
      'suv',
      'minivan',
      'van',
      'pickup',
    ])
    .nullish(),
  cabType: z.enum(['regular', 'extended', 'crew']).nullish(),
  doorCount: z.coerce.number().int().min(1).max(9).nullish(),
  driveType: z.enum(['fwd', 'rwd', '2wd', 'awd', '4wd']).nullish(),
  displacementLiters: z.coerce.number().positive().max(20).nullish(),
  cylinderCount: z.coerce.number().int().min(1).max(16).nullish(),
}) satisfies z.ZodType<Vehicle>;

export const vehicleQuerySchema = vehicleSchema.extend({
  vin: vinSchema.nullish(),
  fuelVehicleId: z
    .string()
    .regex(/^[0-9]{1,9}$/)
    .nullish(),
});

/** What a report is about: a vehicle with its hints, and its VIN and EPA trim where known. */
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

function pickKnownFields<Source extends object>(source: Source, names: string[]): Source {
  return Object.fromEntries(
    Object.entries(source).filter(([name, value]) => names.includes(name) && value != null),
  ) as Source;
}

/** Returns the fields that the section endpoints take. The VIN is never among them. */
export function getVehicle(query: VehicleQuery): Vehicle {
  return pickKnownFields(query, Object.keys(vehicleSchema.shape));
}

/** Drops nulls and foreign fields, such as a decode's `fetchedAt` or a route's `section`. */
export function buildVehicleQuery(source: VehicleQuery): VehicleQuery {
  return pickKnownFields(source, Object.keys(vehicleQuerySchema.shape));
}

/** Whether `query` has a field that a dealer's description of a car never gives. */
export function hasDecodeHints(query: VehicleQuery): boolean {
  return Object.keys(getVehicle(query)).some(
    (name) => !['year', 'make', 'model', 'trim'].includes(name),
  );
}

/** These hold for a whole model. "sedan" holds for one car, and would hide a convertible's recall. */
const MODEL_BODY_STYLES: VehicleQuery['bodyStyle'][] = ['suv', 'minivan', 'van', 'pickup'];

/** The same model in another year. Other hints describe one car, so they do not carry over. */
export function buildQueryForYear(query: VehicleQuery, year: number): VehicleQuery {
  const { make, model, series, powertrain } = query;
  const bodyStyle = MODEL_BODY_STYLES.includes(query.bodyStyle) ? query.bodyStyle : null;
  return buildVehicleQuery({ year, make, model, series, powertrain, bodyStyle });
}

/** Identifies a car: its VIN, or else its year, make and model. */
export function getVehicleId(query: VehicleQuery): string {
  return query.vin ?? formatVehicleTitle(query).toLowerCase();
}
