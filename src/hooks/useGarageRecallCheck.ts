import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { buildRecallsResource } from '../api/report';
import { getVehicleId, type VehicleQuery } from '../services/vehicle/vehicleQuery';
import {
  markRecallsSeen,
  recordRecallCheck,
  useGarage,
  useGarageEntry,
} from '../store/garageStore';
import { refreshResource } from './resourceQuery';
import { useResource } from './useResource';
import { useServices } from './useServices';

/** Refreshes the recalls of the entry `id`, if it is saved when its report opens. */
function useRefreshOnOpen(id: string): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const entry = useGarage.getState().entries.find((savedEntry) => savedEntry.id === id);
    if (!entry) return;
    // A failure stays in the query's state, where the report shows it.
    void Promise.allSettled([
      refreshResource(services, queryClient, buildRecallsResource(entry.query)),
    ]);
  }, [id, services, queryClient]);
}

/**
 * Keeps a saved car's recall count current while its report is open. Seeing the recalls clears the
 * entry's flag, but `hasNewRecall` stays true for this report, so that the section can say so.
 */
export function useGarageRecallCheck(
  query: VehicleQuery,
  isRecallsSectionVisible: boolean,
): { hasNewRecall: boolean } {
  const id = getVehicleId(query);
  const entry = useGarageEntry(id);
  const isSaved = entry !== undefined;
  const isFlagged = entry?.hasNewRecall ?? false;
  // Counts are comparable only for the hints that the entry was saved with.
  const recalls = useResource(buildRecallsResource(entry?.query ?? query), isSaved).data;
  const [flaggedId, setFlaggedId] = useState<string | null>(null);
  if (isFlagged && flaggedId !== id) setFlaggedId(id);

  useRefreshOnOpen(id);

  useEffect(() => {
    if (isSaved && recalls) void recordRecallCheck(id, recalls);
  }, [id, isSaved, recalls]);

  useEffect(() => {
    if (isFlagged && isRecallsSectionVisible && recalls) void markRecallsSeen(id, recalls);
  }, [id, isFlagged, isRecallsSectionVisible, recalls]);

  return { hasNewRecall: flaggedId === id };
}
