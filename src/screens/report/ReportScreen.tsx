import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useVinDecode } from '../../hooks/useVinDecode';
import type { RootScreenProps } from '../../navigation/routes';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>): ReactElement {
  const { params } = route;
  const decode = useVinDecode(params.year === undefined ? params.vin : null);
  const vehicle = params.year === undefined ? decode.data : params;
  return (
    <Screen>
      <ScreenHeader title={vehicle ? formatVehicleTitle(vehicle) : ''} onBack={navigation.goBack} />
    </Screen>
  );
}
