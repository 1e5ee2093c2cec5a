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
  const top = findTopComponent(response);
  const caveat = response.mayBeIncomplete && t('report.mayBeIncomplete');
  if (!top) return buildMissingContent(caveat || t('compare.noComponent'));
  return {
    value: t(`components.${top.component}`),
    detail: joinParts([t('compare.componentShare', { percent: top.percent }), caveat]),
  };
}

export function describeRating(
  response: Schemas['RatingsResponse'],
  hasMixedScales: boolean,
): CellContent {
  const { value, isMissing, starCount, note } = summarizeRatings(response);
  if (isMissing) return buildMissingContent(value);
  const scaleNote = t(hasMixedScales ? 'compare.notComparable' : 'compare.pre2011');
  return { value, starCount, detail: response.usesPre2011Scale ? scaleNote : note };
}

export function describeEconomy(
  { configuration, combinedRange }: Schemas['FuelResponse'],
  units: Units,
): CellContent {
  if (!configuration) return buildMissingContent(t('report.notAvailable'));
  const detail = joinParts([
    isGasolineEquivalent(configuration) && getEconomyUnit(units, true),
    configuration.plugIn && t('compare.onGasoline'),
    combinedRange && t('report.fuel.variesByVersion'),
  ]);
  return { value: formatEconomy(configuration.combined, units), detail };
}

export function describeFuelCost(
  { configuration, prices, combinedRange }: Schemas['FuelResponse'],
  settings: FuelSettings,
): CellContent {
  const cost =
    configuration &&
    calculateYearlyFuelCost(configuration, getFuelCostInputs(configuration, prices, settings));
  if (!configuration || cost === null) return buildMissingContent(t('report.notAvailable'));
  const detail = joinParts([
    configuration.fuelType === 'electricity' && t('compare.electricity'),
    configuration.plugIn && t('compare.bothFuels'),
    combinedRange && t('report.fuel.variesByVersion'),
  ]);
  return { value: formatDollars(cost), detail };
}
