import { type ReactElement, useCallback, useState } from 'react';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { DetailsSheet } from './DetailsSheet';

interface DetailsSheetControls {
  detailsSheet: ReactElement | null;
  editDetails: (entry: GarageEntry) => void;
}

/** One sheet for all the cars of a screen. */
export function useDetailsSheet(): DetailsSheetControls {
  // `entry` outlives `isOpen`, so that the sheet keeps its content while it slides away.
  const [state, setState] = useState<{ entry: GarageEntry; isOpen: boolean } | null>(null);
  const editDetails = useCallback((entry: GarageEntry) => setState({ entry, isOpen: true }), []);
  const detailsSheet = state && (
    <DetailsSheet {...state} onClose={() => setState({ ...state, isOpen: false })} />
  );
  return { detailsSheet, editDetails };
}
