import type { Schemas } from '../../api/types';
import type { YearCount } from './yearCounts';

/** `open` is a count whose period has not ended. `hatched` is no data. */
export type BarStyle = 'solid' | 'incomplete' | 'open' | 'hatched' | 'unknown';

export interface Bar {
  label: string;
  /** The count as a fraction of the largest one. */
  fraction: number;
  barStyle: BarStyle;
}

export interface YearBars {
  year: number;
  complaints: Bar;
  recalls: Bar;
}

type CountStatus = Schemas['YearStat']['complaintStatus'];

const BAR_STYLES: Record<CountStatus, BarStyle> = {
  ok: 'solid',
  no_data: 'hatched',
  unmatched: 'unknown',
  failed: 'unknown',
};

/** A label that fits over a bar: "612", "5.1k", "12k", or "?" for an unknown count. */
function formatBarLabel(count: number | null): string {
  if (count === null) return '?';
  return count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;
}

function getComplaintBarStyle(stat: YearCount): BarStyle {
  if (stat.mayBeIncomplete) return 'incomplete';
  return stat.isStillCounting ? 'open' : BAR_STYLES[stat.complaintStatus];
}

function buildBar(count: number | null, maximum: number, barStyle: BarStyle): Bar {
  return { label: formatBarLabel(count), fraction: (count ?? 0) / maximum, barStyle };
}

/** Complaints and recalls each have their own scale. */
export function buildYearBars(counts: YearCount[]): YearBars[] {
  const maxComplaintCount = Math.max(1, ...counts.map((stat) => stat.complaintCount ?? 0));
  const maxRecallCount = Math.max(1, ...counts.map((stat) => stat.recallCount ?? 0));
  return counts.map((stat) => {
    const complaintStyle = getComplaintBarStyle(stat);
    return {
      year: stat.year,
      complaints: buildBar(stat.complaintCount, maxComplaintCount, complaintStyle),
      recalls: buildBar(stat.recallCount, maxRecallCount, BAR_STYLES[stat.recallStatus]),
    };
  });
}

/** A bar with no figure gets `emptyHeight`, so that it never looks like a count of zero. */
export function getBarHeight(bar: Bar, maxHeight: number, emptyHeight: number): number {
  const hasFigure = bar.barStyle !== 'hatched' && bar.barStyle !== 'unknown';
  return hasFigure ? Math.max(bar.fraction > 0 ? 4 : 2, bar.fraction * maxHeight) : emptyHeight;
}
