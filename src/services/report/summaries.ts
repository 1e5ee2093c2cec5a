import dayjs from 'dayjs';
import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { formatDollars, formatNumber, joinParts } from '../../utils/format';
import { isGasolineEquivalent } from '../fuel/fuelCost';
import { formatEconomy, getEconomyUnit, type Units } from '../units/units';
import { formatYearRank } from '../years/yearRanking';
import { findTopComponent, formatComponentInSentence } from './complaints';
import { isRated, listStars, SEAT_TESTS, selectVariant } from './ratings';
import { findLatestRecallDate } from './recalls';

/** A section in a few words, for its Overview tile and the shared text. */
export interface Summary {
  value: string;
  /** Follows `value` in smaller type. */
  suffix?: string;
  detail?: string;
  /** Which version the figure is for, where versions differ. */
  note?: string;
  /** If set, the tile draws these stars, with `value` as their caption. */
  starCount?: number;
  /** `value` says that there is no figure. */
  isMissing?: boolean;
}

function buildMissingSummary(value: string, detail: string): Summary {
  return { value, detail, isMissing: true };
}

function buildUnmatchedSummary(): Summary {
  return buildMissingSummary(t('report.unmatched.value'), t('report.unmatched.title'));
}

export function summarizeRecalls({ isModelMatched, recalls }: Schemas['RecallsResponse']): Summary {
  if (!isModelMatched) return buildUnmatchedSummary();
  const value = formatNumber(recalls.length);
  if (recalls.length === 0) return { value, detail: t('report.recalls.noneListed') };
  const latestDate = findLatestRecallDate(recalls);
  const detail = latestDate
    ? t('report.recalls.latest', { month: dayjs(latestDate).format('MMM YYYY') })
    : t('report.recalls.listed');
  return { value, detail };
}

export function summarizeComplaints(response: Schemas['ComplaintsResponse']): Summary {
  if (!response.isModelMatched) return buildUnmatchedSummary();
  const value = formatNumber(response.totalCount);
  if (response.mayBeIncomplete) return { value, detail: t('report.mayBeIncomplete') };
  if (response.totalCount === 0) return { value, detail: t('report.complaints.noneListed') };
  const top = findTopComponent(response);
  if (!top) return { value, detail: t('report.complaints.listed') };
  const detail = t('report.complaints.topShare', {
    percent: top.percent,
    component: formatComponentInSentence(top.component),
  });
  return { value, detail };
}

function formatStarRange(stars: number[]): string {
  const minimum = Math.min(...stars);
  const maximum = Math.max(...stars);
  return minimum === maximum
    ? t('report.ratings.starCount', { count: minimum })
    : t('report.ratings.starRange', { minimum, maximum });
}

export function summarizeRatings(
  response: Schemas['RatingsResponse'],
  variantId?: number,
): Summary {
  if (!response.isModelMatched) return buildUnmatchedSummary();
  const variant = selectVariant(response.variants, variantId);
  if (!variant || !isRated(variant)) {
    return buildMissingSummary(t('common.notRated'), t('report.ratings.noTest'));
  }
  const seatStars = listStars(variant, SEAT_TESTS);
  if (response.usesPre2011Scale && seatStars.length > 0) {
    return { value: formatStarRange(seatStars), detail: t('report.ratings.pre2011Detail') };
  }
  const count = variant.overall;
  if (count === null) {
    return buildMissingSummary(t('report.ratings.partlyRated'), t('report.ratings.noOverall'));
  }
  const hasOtherResult = response.variants.some(({ overall }) => overall !== count);
  return {
    value: t('report.ratings.overallDetail', { count }),
    note: hasOtherResult ? variant.label : undefined,
    starCount: count,
  };
}

export function summarizeFuel(
  { isModelMatched, isHeavyDuty, configuration, combinedRange }: Schemas['FuelResponse'],
  yearlyCost: number | null,
  units: Units,
): Summary {
  if (!isModelMatched) return buildUnmatchedSummary();
  if (!configuration) {
    const reason = t(isHeavyDuty ? 'report.fuel.heavyDutyDetail' : 'report.fuel.emptyDetail');
    return buildMissingSummary(t('report.notAvailable'), reason);
  }
  const economy = formatEconomy(configuration.combined, units);
  const unit = getEconomyUnit(units, isGasolineEquivalent(configuration));
  if (yearlyCost === null) {
    return { value: economy, suffix: unit, detail: t('report.fuel.combined') };
  }
  const detailKey = configuration.plugIn ? 'gasolineOnlyDetail' : 'combinedDetail';
  return {
    value: formatDollars(yearlyCost),
    suffix: t('report.fuel.perYear'),
    detail: t(`report.fuel.${detailKey}`, { economy, unit }),
    note: combinedRange ? t('report.fuel.variesByVersion') : undefined,
  };
}

function explainMissingRank(stat: Schemas['YearStat'] | undefined): string {
  if (stat?.mayBeIncomplete) return t('report.years.rank.incomplete');
  return stat?.complaintStatus === 'ok' ? t('report.years.tooFew') : t('report.years.rank.unknown');
}

export function summarizeYears(
  { isModelMatched, years }: Schemas['YearsResponse'],
  year: number,
): Summary {
  if (!isModelMatched) return buildUnmatchedSummary();
  const rank = formatYearRank(years, year);
  if (rank) return { value: rank };
  const reason = explainMissingRank(years.find((stat) => stat.year === year));
  return buildMissingSummary(t('report.years.rank.notRanked'), reason);
}

/** "$1,556 / year · 27 MPG combined". */
export function formatSummary({ value, suffix, detail, note }: Summary): string {
  return joinParts([suffix ? `${value} ${suffix}` : value, detail, note]);
}
