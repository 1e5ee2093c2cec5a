import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ReportFocus, RootScreenProps } from '../../navigation/routes';
import type { FuelFieldTexts } from '../../services/fuel/fuelEstimate';
import type { VehicleQuery } from '../../services/vehicle/vehicleQuery';

/** What the shopper chose or typed. It is kept above the sections, so it survives a tab switch. */
export interface ReportChoices {
  variantId?: number;
  fuelVehicleId?: string;
  fuelTexts: FuelFieldTexts;
}

interface ReportContextValue {
  query: VehicleQuery;
  /** `query` with the chosen fuel configuration. */
  chosenQuery: VehicleQuery;
  choices: ReportChoices;
  updateChoices: (changes: Partial<ReportChoices>) => void;
  /** The route's parameters hold the focus, so that links and the checklist can set it too. */
  focus: ReportFocus;
  setFocus: (focus: ReportFocus) => void;
}

export const ReportContext = createContext<ReportContextValue | null>(null);

export function useReport(): ReportContextValue {
  const report = useContext(ReportContext);
  if (!report) throw new Error('useReport must be called inside ReportContext');
  return report;
}

export type ReportNavigation = RootScreenProps<'Report'>['navigation'];

export function useReportNavigation(): ReportNavigation {
  return useNavigation<ReportNavigation>();
}
