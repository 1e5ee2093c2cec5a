import type { Schemas } from '../../api/types';

type YearStat = Schemas['YearStat'];

export const COUNT_PERIODS = ['allTime', 'firstThreeYears'] as const;
export type CountPeriod = (typeof COUNT_PERIODS)[number];

/** A `YearStat` whose `complaintCount` is that of one period. */
export interface YearCount extends YearStat {
  /** The period has not ended, so the count can still rise. */
  isStillCounting: boolean;
}

export function buildYearCounts(years: YearStat[], period: CountPeriod): YearCount[] {
  return years.map((stat) =>
    period === 'allTime'
      ? { ...stat, isStillCounting: false }
      : {
          ...stat,
          complaintCount: stat.earlyComplaintCount,
          isStillCounting: stat.isEarlyWindowOpen && stat.complaintStatus === 'ok',
        },
  );
}

export function hasFailedCount(years: YearStat[]): boolean {
  return years.some((stat) => stat.complaintStatus === 'failed' || stat.recallStatus === 'failed');
}
