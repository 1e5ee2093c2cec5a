import type { Vehicle } from '../../api/types';
import { t } from '../../i18n';
import { formatNumber, joinParts } from '../../utils/format';

function formatEngine({ displacementLiters, cylinderCount }: Vehicle): string {
  const liters = displacementLiters && formatNumber(displacementLiters, 1);
  return [
    liters && t('report.vehicle.displacement', { liters }),
    cylinderCount && t('report.vehicle.cylinders', { count: cylinderCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

function formatPowertrain({ powertrain, trim }: Vehicle): string | null {
  if (!powertrain || powertrain === 'gasoline') return null;
  const name = t(`report.vehicle.powertrains.${powertrain}`);
  return trim?.toLowerCase().includes(name.toLowerCase()) ? null : name;
}

/** "SV · 2.5L 4-cyl · AWD": what is known beyond the year, make and model. */
export function formatVehicleSpecs(vehicle: Vehicle): string {
  return joinParts([
    vehicle.trim,
    vehicle.cabType && t(`report.vehicle.cabs.${vehicle.cabType}`),
    formatEngine(vehicle),
    formatPowertrain(vehicle),
    vehicle.driveType?.toUpperCase(),
  ]);
}
