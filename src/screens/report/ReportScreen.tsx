import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { useVinDecode } from '../../hooks/useVinDecode';
import type { RootScreenProps } from '../../navigation/routes';
import {
  buildVehicleQuery,
  getVehicleId,
  type VehicleQuery,
} from '../../services/vehicle/vehicleQuery';
import { addRecentLookup } from '../../store/recentLookupsStore';
import type { ReportNavigation } from './ReportContext';
import { VehicleReport } from './VehicleReport';
import { VinDecodeStatus } from './VinDecodeStatus';

/** Browsing model years is no lookup: recording each would push the typed VINs off the list. */
function useLookupRecord(query: VehicleQuery | undefined, navigation: ReportNavigation): void {
  const vehicleId = query && getVehicleId(query);
  const recordLookup = useEffectEvent(() => {
    const { routes, index } = navigation.getState();
    const isAnotherYear = routes[index - 1]?.name === 'Report' && !query?.vin;
    if (query && !isAnotherYear) void addRecentLookup(query);
  });
  useEffect(() => recordLookup(), [vehicleId]);
}

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>): ReactElement {
  const { params } = route;
  const decode = useVinDecode(params.year === undefined ? params.vin : null);
  const vehicle = params.year === undefined ? decode.data : params;
  const query = useMemo(
    () => vehicle && buildVehicleQuery({ ...vehicle, vin: params.vin }),
    [vehicle, params.vin],
  );
  useLookupRecord(query, navigation);

  return query ? (
    <VehicleReport key={getVehicleId(query)} query={query} focus={params} />
  ) : (
    <VinDecodeStatus vin={params.vin ?? ''} decode={decode} />
  );
}
