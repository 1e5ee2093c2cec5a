import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { formatDollars, formatNumber, joinParts } from '../../utils/format';
import {
  calculateYearlyFuelCost,
  type FuelSettings,
  getFuelCostInputs,
  isGasolineEquivalent,
} from '../fuel/fuelCost';
import { findTopComponent } from '../report/complaints';
import { listUrgentNotices, type UrgentNotice } from '../report/recalls';
import { summarizeRatings } from '../report/summaries';
import { formatEconomy, getEconomyUnit, type Units } from '../units/units';

/** What one car shows in one row, once its section has loaded. */
export interface CellContent {
  value: string;
  detail?: string;
  /** `value` says that there is no figure. */
  isMissing?: boolean;
  starCount?: number;
  urgentKinds?: UrgentNotice['kind'][];
}

export function buildMissingContent(value: string): CellContent {
  return { value, isMissing: true };
}

export function describeRecalls({ recalls }: Schemas['RecallsResponse']): CellContent {
  const urgentKinds = listUrgentNotices(recalls).map(({ kind }) => kind);
  return { value: formatNumber(recalls.length), urgentKinds };
}

export function describeComplaints(response: Schemas['ComplaintsResponse']): CellContent {
  const detail = response.mayBeIncomplete ? t('report.mayBeIncomplete') : undefined;
  return { value: formatNumber(response.totalCount), detail };
}

export function describeTopComponent(response: Schemas['ComplaintsResponse']): CellContent {
  const top = findTopComponent(response.componentCounts);
  if (!top) return buildMissingContent(t('compare.noComponent'));
  const percent = Math.round((100 * top.count) / response.totalCount);
  return {
    value: t(`components.${top.component}`),
    detail: t('compare.componentShare', { percent }),
  };
}

export function describeRating(
  response: Schemas['RatingsResponse'],
  hasMixedScales: boolean,
): CellContent {
  const { value, isMissing, starCount } = summarizeRatings(response);
  if (isMissing) return buildMissingContent(value);
  const scaleNote = t(hasMixedScales ? 'compare.notComparable' : 'compare.pre2011');
  return { value, starCount, detail: response.usesPre2011Scale ? scaleNote : undefined };
}

export function describeEconomy(
  { configuration, combinedRange }: Schemas['FuelResponse'],
  units: Units,
): CellContent {
  if (!configuration) return buildMissingContent(t('report.notAvailable'));
  const detail = joinParts([
    isGasolineEquivalent(configuration) && getEconomyUnit(units, true),
    configuration.plugIn && t('compare.onGasoline'),
    combinedRange && t('compare.severalVersions'),
  ]);
  return { value: formatEconomy(configuration.combined, units), detail };
}

export function describeFuelCost(
  { configuration, prices }: Schemas['FuelResponse'],
  settings: FuelSettings,
): CellContent {
  const cost =
    configuration &&
    calculateYearlyFuelCost(configuration, getFuelCostInputs(configuration, prices, settings));
  if (!configuration || cost === null) return buildMissingContent(t('report.notAvailable'));
  const detail = joinParts([
    configuration.fuelType === 'electricity' && t('compare.electricity'),
    configuration.plugIn && t('compare.bothFuels'),
  ]);
  return { value: formatDollars(cost), detail };
}
