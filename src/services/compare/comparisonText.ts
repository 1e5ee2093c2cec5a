import { t } from '../../i18n';
import { joinLines, joinParts } from '../../utils/format';
import type { GarageEntry } from '../garage/garageEntry';
import { formatSavedOn } from '../share/savedOnText';
import { buildReportLink } from '../share/shareLinks';
import { formatVehicleTitleWithTrim } from '../vehicle/vehicleText';
import type { CellContent } from './cells';
import type { ComparisonRow } from './comparison';

const VIN_ENDING_LENGTH = 6;

/** "…800123" if another of `entries` has the same title, and otherwise null. */
export function formatVinEnding({ query }: GarageEntry, entries: GarageEntry[]): string | null {
  const title = formatVehicleTitleWithTrim(query);
  const isUnique =
    entries.filter((entry) => formatVehicleTitleWithTrim(entry.query) === title).length === 1;
  return isUnique || !query.vin ? null : `…${query.vin.slice(-VIN_ENDING_LENGTH)}`;
}

/** A name that tells the car apart from the other `entries`. */
export function formatCarName(entry: GarageEntry, entries: GarageEntry[]): string {
  const title = formatVehicleTitleWithTrim(entry.query);
  const vinEnding = formatVinEnding(entry, entries);
  return vinEnding ? `${title} ${vinEnding}` : title;
}

/** "4 · Park outside". */
export function formatCell({ value, detail, urgentKinds = [] }: CellContent): string {
  return joinParts([value, ...urgentKinds.map((kind) => t(`common.${kind}`)), detail]);
}

function formatCar({ id, query }: GarageEntry, rows: ComparisonRow[]): string {
  const lines = rows.flatMap(({ label, cells }) =>
    cells
      .filter((cell) => cell.entry.id === id && !(cell.status === 'editable' && cell.isMissing))
      .map((cell) => t('compare.share.line', { label, value: formatCell(cell) })),
  );
  return joinLines([
    formatVehicleTitleWithTrim(query),
    query.vin && t('report.share.vin', { vin: query.vin }),
    ...lines,
    buildReportLink(query),
  ]);
}

/** The comparison as a message, without the notes. `savedAt` dates data that may be old. */
export function buildComparisonText(
  entries: GarageEntry[],
  rows: ComparisonRow[],
  savedAt: string | null,
): string {
  return [
    t('compare.share.heading', { count: entries.length }),
    ...entries.map((entry) => formatCar(entry, rows)),
    joinLines([formatSavedOn(savedAt), t('report.share.footer')]),
  ].join('\n\n');
}
