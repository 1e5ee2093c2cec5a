import type { ReactElement } from 'react';
import { useReport } from '../ReportContext';
import { NewRecallBadge } from '../recalls/NewRecallBadge';
import {
  useComplaintsSummary,
  useFuelSummary,
  useRatingsSummary,
  useRecallsSummary,
  useYearsSummary,
} from '../useSummaries';
import { MiniYearChart } from '../years/MiniYearChart';
import { Tile } from './Tile';
import { TileRow } from './TileRow';

// Each tile subscribes to its own section only.

function RecallsTile() {
  return <Tile section="recalls" {...useRecallsSummary()} footer={<NewRecallBadge />} />;
}

function ComplaintsTile() {
  return <Tile section="complaints" {...useComplaintsSummary()} />;
}

function RatingsTile() {
  return <Tile section="ratings" {...useRatingsSummary()} />;
}

function FuelTile() {
  return <Tile section="fuel" {...useFuelSummary()} />;
}

function YearsTile() {
  const { year } = useReport().query;
  const { state, summary } = useYearsSummary();
  const chart = state.data?.isModelMatched && (
    <MiniYearChart years={state.data.years} selectedYear={year} />
  );
  return <Tile section="years" state={state} summary={summary} trailing={chart} />;
}

export function OverviewTiles(): ReactElement {
  return (
    <>
      <TileRow first={<RecallsTile />} second={<ComplaintsTile />} />
      <TileRow first={<RatingsTile />} second={<FuelTile />} />
      <YearsTile />
    </>
  );
}
