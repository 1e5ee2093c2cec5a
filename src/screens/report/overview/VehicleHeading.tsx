import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CopyableVin } from '../../../components/CopyableVin';
import { IconCircle } from '../../../components/IconCircle';
import { VehicleArt } from '../../../components/VehicleArt';
import { useDeviceActions } from '../../../hooks/useDeviceActions';
import { t } from '../../../i18n';
import type { VehicleQuery } from '../../../services/vehicle/vehicleQuery';
import { formatVehicleSpecs } from '../../../services/vehicle/vehicleSpecs';
import { formatVehicleTitle } from '../../../services/vehicle/vehicleText';
import { spacing } from '../../../theme';
import { Caption } from '../section/SectionText';

/** Beyond this text scale the name needs the picture's width. */
const MAX_PICTURE_FONT_SCALE = 1.3;

function VehiclePicture({ bodyStyle }: Pick<VehicleQuery, 'bodyStyle'>) {
  if (useWindowDimensions().fontScale > MAX_PICTURE_FONT_SCALE) return null;
  // The icon needs less of the name's width than the art.
  return bodyStyle ? (
    <VehicleArt bodyStyle={bodyStyle} width="38%" />
  ) : (
    <IconCircle icon="car" color="info" diameter={52} />
  );
}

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
        {vin ? (
          <CopyableVin vin={vin} onCopy={() => copyVin(vin)} />
        ) : (
          <Caption>{t('common.noVin')}</Caption>
        )}
      </View>
      <VehiclePicture bodyStyle={bodyStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 1 },
});
