import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const settingsSchema = z.object({
  milesPerYear: z.number().positive(),
  priceOverride: z.number().positive().nullable(),
  electricityPriceOverride: z.number().positive().nullable(),
  units: z.enum(['us', 'metric']),
  theme: z.enum(['dark', 'light', 'automatic']),
  /** `postal` is null for the device's position. */
  location: z
    .object({
      lat: z.number(),
      lng: z.number(),
      postal: z.string().nullable(),
      placeName: z.string().nullable(),
    })
    .nullable(),
  radiusMiles: z.number().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  milesPerYear: 12_000,
  priceOverride: null,
  electricityPriceOverride: null,
  units: 'us',
  theme: 'dark',
  location: null,
  radiusMiles: 50,
};

/** Each missing or invalid field falls back to its default. */
const salvageSchema = z.record(z.string(), z.unknown()).transform((storedFields) => {
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, fieldSchema]) => fieldSchema.safeParse(storedFields[name]).success)
    .map(([name]) => [name, storedFields[name]]);
  return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) });
});

export const settingsStore = createPersistedStore<Settings>(
  { key: 'lotlantern.settings', version: 1, schema: settingsSchema, salvageSchema },
  DEFAULT_SETTINGS,
);

export const useSettings = settingsStore.useStore;

export function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  return settingsStore.update((settings) => ({ ...settings, ...changes }));
}
