import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CopyableVin } from '../../../components/CopyableVin';
import { VehicleArt } from '../../../components/VehicleArt';
import { useDeviceActions } from '../../../hooks/useDeviceActions';
import type { VehicleQuery } from '../../../services/vehicle/vehicleQuery';
import { formatVehicleSpecs } from '../../../services/vehicle/vehicleSpecs';
import { formatVehicleTitle } from '../../../services/vehicle/vehicleText';
import { spacing } from '../../../theme';

export function VehicleHeading({ query }: { query: VehicleQuery }): ReactElement {
  const { copyVin } = useDeviceActions();
  const { vin, bodyStyle } = query;
  const specs = formatVehicleSpecs(query);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {formatVehicleTitle(query)}
        </AppText>
        {specs ? <AppText color="textMuted">{specs}</AppText> : null}
        {vin ? <CopyableVin vin={vin} onCopy={() => copyVin(vin)} /> : null}
      </View>
      <VehicleArt bodyStyle={bodyStyle} width="38%" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 1 },
});
