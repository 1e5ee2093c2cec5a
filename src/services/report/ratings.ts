import type { Schemas } from '../../api/types';

type CrashRating = Schemas['CrashRating'];

export const CRASH_TESTS = ['frontal', 'side', 'rollover'] as const;
export const SEAT_TESTS = [
  'frontalDriver',
  'frontalPassenger',
  'sideDriver',
  'sidePassenger',
] as const;

export type RatedTest = (typeof CRASH_TESTS)[number] | (typeof SEAT_TESTS)[number];

/** The variant with `variantId`, or else the best match. */
export function selectVariant(
  variants: CrashRating[],
  variantId: number | undefined,
): CrashRating | undefined {
  return variants.find((variant) => variant.variantId === variantId) ?? variants[0];
}

/** The stars of those `tests` that `variant` was rated in. */
export function listStars(variant: CrashRating, tests: readonly RatedTest[]): number[] {
  return tests.flatMap((test) => variant[test] ?? []);
}

export function isRated(variant: CrashRating): boolean {
  return variant.overall !== null || listStars(variant, [...CRASH_TESTS, ...SEAT_TESTS]).length > 0;
}
