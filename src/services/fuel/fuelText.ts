import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { formatEconomy, getEconomyUnit, type Units } from '../units/units';
import { isGasolineEquivalent } from './fuelCost';

type FuelEconomy = Schemas['FuelEconomy'];

export function explainMissingEconomy({ isHeavyDuty, options }: Schemas['FuelResponse']): string {
  if (isHeavyDuty) return t('report.fuel.heavyDutyMessage');
  return t(options.length > 0 ? 'report.fuel.otherEngineMessage' : 'report.fuel.emptyMessage');
}

export function explainCombinedRange(
  economy: FuelEconomy,
  { minimum, maximum }: Schemas['CombinedRange'],
  units: Units,
): string {
  // L/100 km falls as MPG rises.
  const [first, second] = units === 'metric' ? [maximum, minimum] : [minimum, maximum];
  return t('report.fuel.severalFit', {
    first: formatEconomy(first, units),
    second: formatEconomy(second, units),
    unit: getEconomyUnit(units, isGasolineEquivalent(economy)),
  });
}

export function explainBlend({ electricShare }: Schemas['PlugInEconomy']): string {
  return t('report.fuel.blendNotice', { percent: Math.round(100 * electricShare) });
}

export function formatFuelName({ fuelType, plugIn }: FuelEconomy): string {
  const fuel = t(`report.fuel.fuelTypes.${fuelType}`);
  return plugIn ? t('report.fuel.plugInFuels', { fuel }) : fuel;
}
