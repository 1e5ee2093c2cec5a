import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { VehicleThumbnail } from '../../components/VehicleArt';
import { t } from '../../i18n';
import { formatOffer } from '../../services/garage/entryText';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { formatVehicleTitleWithTrim } from '../../services/vehicle/vehicleText';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';

const NARROW_WINDOW_WIDTH = 360;

interface EntrySummaryProps {
  entry: GarageEntry;
  isCompact?: boolean;
}

/** A saved car's picture, title, VIN, price and mileage. */
export function EntrySummary({ entry, isCompact }: EntrySummaryProps): ReactElement {
  const { query } = entry;
  const offer = formatOffer(
    entry,
    useSettings(({ units }) => units),
  );
  const { width, fontScale } = useWindowDimensions();
  const isSmall = isCompact || width / fontScale < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      <VehicleThumbnail bodyStyle={query.bodyStyle} width={isSmall ? 68 : 96} />
      <View style={styles.text}>
        <AppText variant={isSmall ? 'bodyStrong' : 'heading'}>
          {formatVehicleTitleWithTrim(query)}
        </AppText>
        <AppText variant={query.vin ? 'mono' : 'caption'} color="textMuted">
          {query.vin ?? t('common.noVin')}
        </AppText>
        {offer ? <AppText variant="captionStrong">{offer}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
