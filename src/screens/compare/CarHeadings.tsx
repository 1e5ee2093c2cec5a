import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { VehicleArt } from '../../components/VehicleArt';
import { formatCarName, formatVinEnding } from '../../services/compare/comparisonText';
import type { GarageEntry } from '../../services/garage/garageEntry';
import type { VehicleQuery } from '../../services/vehicle/vehicleQuery';
import { formatVehicleTitleWithTrim } from '../../services/vehicle/vehicleText';
import { createThemedStyles, spacing } from '../../theme';
import type { TableLayout } from './useTableLayout';

interface CarPicturesProps {
  entries: GarageEntry[];
  layout: TableLayout;
}

export function CarPictures({ entries, layout }: CarPicturesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.columns, { gap: layout.columnGap, paddingHorizontal: layout.rowPadding }]}>
      {entries.map(({ id, query }) => (
        <View key={id} style={styles.column}>
          <VehicleArt bodyStyle={query.bodyStyle} width="100%" />
        </View>
      ))}
    </View>
  );
}

interface CarNamesProps extends CarPicturesProps {
  onPress: (entry: GarageEntry) => void;
}

/** The table's column headings. Each opens its car's report. */
export function CarNames({ entries, layout, onPress }: CarNamesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.names, { paddingHorizontal: layout.rowPadding }]}>
      <View style={[!layout.isStacked && styles.columns, { gap: layout.columnGap }]}>
        {entries.map((entry) => (
          <Touchable
            key={entry.id}
            aria-label={formatCarName(entry, entries)}
            onPress={() => onPress(entry)}
            style={!layout.isStacked && styles.column}
          >
            <CarName
              query={entry.query}
              vinEnding={formatVinEnding(entry, entries)}
              isCompact={layout.isCompact}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface CarNameProps {
  query: VehicleQuery;
  vinEnding: string | null;
  isCompact: boolean;
}

/** Long names are cut, because the headings stay on screen while the table scrolls. */
function CarName({ query, vinEnding, isCompact }: CarNameProps) {
  const yearAndMake = `${query.year} ${query.make}`;
  return (
    <>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" numberOfLines={2}>
        {yearAndMake}
      </AppText>
      <AppText variant={isCompact ? 'captionStrong' : 'heading'} numberOfLines={2}>
        {formatVehicleTitleWithTrim(query).replace(`${yearAndMake} `, '')}
      </AppText>
      {vinEnding && (
        <AppText variant="mono" color="textMuted">
          {vinEnding}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  names: { paddingVertical: spacing.sm, backgroundColor: colors.background },
}));
