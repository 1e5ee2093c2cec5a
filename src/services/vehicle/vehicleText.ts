import type { Vehicle } from '../../api/types';

const PICKUP_SIZE_PATTERN = /\b[1-5]500/;

/** "Silverado 1500". Only a pickup size is taken from `series`, which is often an internal code. */
export function formatModelName({ model, series }: Pick<Vehicle, 'model' | 'series'>): string {
  const pickupSize = series?.match(PICKUP_SIZE_PATTERN)?.[0];
  return pickupSize && !PICKUP_SIZE_PATTERN.test(model) ? `${model} ${pickupSize}` : model;
}

/** "2019 Chevrolet Silverado 1500". */
export function formatVehicleTitle(vehicle: Vehicle): string {
  return `${vehicle.year} ${vehicle.make} ${formatModelName(vehicle)}`;
}

/** The title with the trim, unless the decode lists several trims, as in "LE/SE/XLE". */
export function formatVehicleTitleWithTrim(vehicle: Vehicle): string {
  const title = formatVehicleTitle(vehicle);
  return vehicle.trim && !/[/,]/.test(vehicle.trim) ? `${title} ${vehicle.trim}` : title;
}

/** Drops the trim and then the make to fit `maxLength` characters, so that the model is not cut. */
export function formatShortVehicleTitle(vehicle: Vehicle, maxLength: number): string {
  const titles = [formatVehicleTitleWithTrim(vehicle), formatVehicleTitle(vehicle)];
  return (
    titles.find((title) => title.length <= maxLength) ??
    `${vehicle.year} ${formatModelName(vehicle)}`
  );
}
