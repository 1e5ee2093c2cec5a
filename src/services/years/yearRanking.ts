import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import type { CountPeriod } from './yearCounts';

type YearStat = Schemas['YearStat'];
type RankableYear = YearStat & { complaintCount: number };

/** A count that failed, is unmatched, has no data or may be incomplete takes no part in a rank. */
function isRankable(stat: YearStat): stat is RankableYear {
  return stat.complaintStatus === 'ok' && stat.complaintCount !== null && !stat.mayBeIncomplete;
}

/** Most complaints first, then the years that cannot be ranked. Equal years go newest first. */
export function sortByComplaints<Stat extends YearStat>(years: Stat[]): Stat[] {
  const getSortKey = (stat: YearStat) => (isRankable(stat) ? stat.complaintCount : -1);
  return [...years].sort((a, b) => getSortKey(b) - getSortKey(a) || b.year - a.year);
}

/** "2018 drew the most complaints". */
export function formatYearsHeadline(years: YearStat[], period: CountPeriod): string {
  const rankableYears = sortByComplaints(years.filter(isRankable));
  const [first, second] = rankableYears;
  if (!first || !second) return t('report.years.tooFew');
  if (first.complaintCount === 0) {
    return t('report.years.noComplaints', { count: rankableYears.length });
  }
  const tiedYears = rankableYears.filter((stat) => stat.complaintCount === first.complaintCount);
  return tiedYears.length > 1
    ? t('report.years.tie', { count: tiedYears.length })
    : t(`report.years.mostComplaints.${period}`, { year: first.year });
}

// Hermes lacks Intl.PluralRules, which i18next needs for ordinals. A rank is at most 10.
function formatOrdinal(rank: number): string {
  if (rank === 2) return t('report.years.rank.second');
  return rank === 3 ? t('report.years.rank.third') : t('report.years.rank.nth', { rank });
}

/** "2nd most complaints of 9 years", or null if `year` cannot be ranked against another. */
export function formatYearRank(years: YearStat[], year: number): string | null {
  const rankableYears = years.filter(isRankable);
  const ownCount = rankableYears.find((stat) => stat.year === year)?.complaintCount;
  const count = rankableYears.length;
  if (ownCount === undefined || count < 2) return null;

  const higherCount = rankableYears.filter((stat) => stat.complaintCount > ownCount).length;
  const lowerCount = rankableYears.filter((stat) => stat.complaintCount < ownCount).length;
  if (higherCount + lowerCount === 0) {
    return t(ownCount === 0 ? 'report.years.noComplaints' : 'report.years.rank.allEqual', {
      count,
    });
  }
  const isTied = higherCount + lowerCount < count - 1;
  // The rank is counted from the nearer end: "2nd fewest" rather than "9th most".
  const end = higherCount <= lowerCount ? 'most' : 'fewest';
  const rank = Math.min(higherCount, lowerCount) + 1;
  if (rank === 1) return t(`report.years.rank.${end}.${isTied ? 'tiedFirst' : 'first'}`, { count });
  const ordinal = formatOrdinal(rank);
  return t(`report.years.rank.${end}.${isTied ? 'tiedLater' : 'later'}`, { count, ordinal });
}
