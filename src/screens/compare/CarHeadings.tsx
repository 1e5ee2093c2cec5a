import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { VehicleArt } from '../../components/VehicleArt';
import { formatCarModel, formatCarName } from '../../services/compare/comparisonText';
import type { GarageEntry } from '../../services/garage/garageEntry';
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
      <View style={!layout.isStacked && [styles.columns, { gap: layout.columnGap }]}>
        {entries.map((entry) => (
          <Touchable
            key={entry.id}
            aria-label={formatCarName(entry, entries)}
            onPress={() => onPress(entry)}
            style={!layout.isStacked && styles.column}
          >
            <AppText variant={layout.isCompact ? 'caption' : 'body'} color="textMuted">
              {entry.query.year} {entry.query.make}
            </AppText>
            <AppText variant={layout.isCompact ? 'captionStrong' : 'heading'}>
              {formatCarModel(entry, entries)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  names: { paddingVertical: spacing.sm, backgroundColor: colors.background },
}));
