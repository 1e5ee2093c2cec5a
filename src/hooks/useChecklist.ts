import type { Schemas, Vehicle } from '../api/types';
import { t } from '../i18n';
import { buildChecklistItems } from '../services/checklist/checklistItems';
import type { ChecklistContent } from '../services/checklist/checklistText';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { useComplaints } from './useComplaints';
import { useFuel } from './useFuel';
import { useRecalls } from './useRecalls';
import { findOldestSavedAt, type ResourceState } from './useResource';

interface Checklist extends ChecklistContent {
  isLoading: boolean;
  canRetry: boolean;
  retry: () => void;
}

type Section = [
  name: 'recalls' | 'complaints' | 'fuel',
  ResourceState<{ isModelMatched: boolean; mayBeIncomplete?: boolean }>,
];

function getPlugInPowertrain(fuel: Schemas['FuelResponse'] | undefined): Vehicle['powertrain'] {
  if (fuel?.configuration?.fuelType === 'electricity') return 'electric';
  return fuel?.configuration?.plugIn ? 'plug_in_hybrid' : null;
}

function getGapMessages([name, state]: Section): string[] {
  if (state.status === 'failed') return [t(`checklist.gaps.${name}.failed`)];
  if (state.data?.mayBeIncomplete) return [t('checklist.gaps.partialComplaints')];
  return state.data?.isModelMatched === false ? [t(`checklist.gaps.${name}.unmatched`)] : [];
}

export function useChecklist(query: VehicleQuery): Checklist {
  const recalls = useRecalls(query);
  const complaints = useComplaints(query);
  const fuel = useFuel(query);

  const sections: Section[] = [
    ['recalls', recalls],
    ['complaints', complaints],
  ];
  // Without a VIN's powertrain, only EPA's record tells whether the car plugs in.
  if (!query.powertrain && !fuel.data?.isHeavyDuty) sections.push(['fuel', fuel]);
  const states = sections.map(([, state]) => state);

  return {
    items: buildChecklistItems({
      recalls: recalls.data?.recalls ?? [],
      componentCounts: complaints.data?.componentCounts ?? [],
      powertrain: query.powertrain ?? getPlugInPowertrain(fuel.data),
    }),
    isLoading: states.some((state) => state.status === 'loading'),
    gapMessages: sections.flatMap(getGapMessages),
    savedAt: findOldestSavedAt(states),
    canRetry: states.some((state) => state.status === 'failed'),
    retry: () => states.forEach((state) => state.retry()),
  };
}
