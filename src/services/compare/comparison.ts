import type { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { formatDollars } from '../../utils/format';
import type { FuelSettings } from '../fuel/fuelCost';
import type { GarageEntry } from '../garage/garageEntry';
import { formatDistance, getEconomyUnit, type Units } from '../units/units';
import {
  buildMissingContent,
  type CellContent,
  describeComplaints,
  describeEconomy,
  describeFuelCost,
  describeRating,
  describeRecalls,
  describeTopComponent,
} from './cells';

export const MAX_COMPARED_COUNT = 3;

/** NHTSA's tests, and so its stars, changed with this model year. */
const FIRST_YEAR_OF_CURRENT_SCALE = 2011;

/** A section is loading while it has neither `data` nor `error`. */
interface Section<Data> {
  data?: Data;
  error?: ApiError;
  retry: () => void;
}

export interface ComparedCar {
  entry: GarageEntry;
  recalls: Section<Schemas['RecallsResponse']>;
  complaints: Section<Schemas['ComplaintsResponse']>;
  ratings: Section<Schemas['RatingsResponse']>;
  fuel: Section<Schemas['FuelResponse']>;
}

export type Cell = CellContent & { entry: GarageEntry } & (
    { status: 'ready' | 'editable' | 'loading' } | { status: 'failed'; retry: () => void }
  );

export interface ComparisonRow {
  label: string;
  caption?: string;
  /** One for each car, in order. */
  cells: Cell[];
}

function buildOfferRow(
  cars: ComparedCar[],
  field: 'price' | 'mileage',
  formatValue: (value: number) => string,
): ComparisonRow {
  const cells = cars.map(({ entry }): Cell => {
    const value = entry[field];
    const content =
      value === null ? buildMissingContent(t('compare.unknown')) : { value: formatValue(value) };
    return { entry, status: 'editable', ...content };
  });
  return { label: t(`compare.rows.${field}`), cells };
}

/** Only a loaded and matched section reaches `describeData`, so no other can read as zero. */
function buildSectionCell<Data extends { isModelMatched: boolean }>(
  entry: GarageEntry,
  { data, error, retry }: Section<Data>,
  describeData: (data: Data) => CellContent,
): Cell {
  if (data?.isModelMatched) return { entry, status: 'ready', ...describeData(data) };
  if (data) return { entry, status: 'ready', ...buildMissingContent(t('compare.unmatched')) };
  const content = buildMissingContent(t('common.didNotLoad'));
  return { entry, ...content, ...(error ? { status: 'failed', retry } : { status: 'loading' }) };
}

function buildSafetyRows(cars: ComparedCar[]): ComparisonRow[] {
  const scales = cars.map(({ entry }) => entry.query.year >= FIRST_YEAR_OF_CURRENT_SCALE);
  const hasMixedScales = new Set(scales).size > 1;
  return [
    {
      label: t('compare.rows.recalls'),
      caption: t('compare.captions.recalls'),
      cells: cars.map((car) => buildSectionCell(car.entry, car.recalls, describeRecalls)),
    },
    {
      label: t('compare.rows.complaints'),
      caption: t('compare.captions.complaints'),
      cells: cars.map((car) => buildSectionCell(car.entry, car.complaints, describeComplaints)),
    },
    {
      label: t('compare.rows.topComponent'),
      cells: cars.map((car) => buildSectionCell(car.entry, car.complaints, describeTopComponent)),
    },
    {
      label: t('compare.rows.rating'),
      caption: t(hasMixedScales ? 'compare.captions.mixedScales' : 'compare.captions.rating'),
      cells: cars.map((car) =>
        buildSectionCell(car.entry, car.ratings, (data) => describeRating(data, hasMixedScales)),
      ),
    },
  ];
}

function buildFuelRows(cars: ComparedCar[], settings: FuelSettings, units: Units): ComparisonRow[] {
  const buildCells = (describeData: (data: Schemas['FuelResponse']) => CellContent) =>
    cars.map((car) => buildSectionCell(car.entry, car.fuel, describeData));
  return [
    {
      label: t('compare.rows.economy', { unit: getEconomyUnit(units) }),
      cells: buildCells((data) => describeEconomy(data, units)),
    },
    {
      label: t('compare.rows.fuelCost', { distance: formatDistance(settings.milesPerYear, units) }),
      cells: buildCells((data) => describeFuelCost(data, settings)),
    },
  ];
}

export function buildComparison(
  cars: ComparedCar[],
  settings: FuelSettings & { units: Units },
): ComparisonRow[] {
  const { units } = settings;
  return [
    buildOfferRow(cars, 'price', (price) => formatDollars(price)),
    buildOfferRow(cars, 'mileage', (mileage) => formatDistance(mileage, units)),
    ...buildSafetyRows(cars),
    ...buildFuelRows(cars, settings, units),
  ];
}
