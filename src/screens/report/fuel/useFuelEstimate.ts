import type { Schemas } from '../../../api/types';
import { useFuel } from '../../../hooks/useFuel';
import type { ResourceState } from '../../../hooks/useResource';
import { estimateFuelCost, type FuelEstimate } from '../../../services/fuel/fuelEstimate';
import { useSettings } from '../../../store/settingsStore';
import { useReport } from '../ReportContext';

/** The chosen configuration and its cost at the typed values: one figure for Fuel and Overview. */
export function useFuelEstimate(): {
  state: ResourceState<Schemas['FuelResponse']>;
  estimate: FuelEstimate | null;
} {
  const { chosenQuery, choices } = useReport();
  const settings = useSettings();
  const state = useFuel(chosenQuery);
  const { data } = state;
  const estimate = data?.configuration
    ? estimateFuelCost(data.configuration, data.prices, settings, choices.fuelTexts)
    : null;
  return { state, estimate };
}
