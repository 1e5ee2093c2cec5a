import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import type { ComparisonRow } from '../../services/compare/comparison';
import { formatCarName } from '../../services/compare/comparisonText';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { fonts, spacing } from '../../theme';
import { ComparisonCell } from './ComparisonCell';
import type { TableLayout } from './useTableLayout';

interface TableProps {
  layout: TableLayout;
  onEdit: (entry: GarageEntry) => void;
}

export function ComparisonTable({
  rows,
  ...props
}: TableProps & { rows: ComparisonRow[] }): ReactElement {
  return (
    <CardGroup>
      {rows.map((row) => (
        <TableRow key={row.label} row={row} {...props} />
      ))}
    </CardGroup>
  );
}

function TableRow({ row, layout, onEdit }: TableProps & { row: ComparisonRow }) {
  const entries = row.cells.map(({ entry }) => entry);
  return (
    <View style={[styles.row, { paddingHorizontal: layout.rowPadding }]}>
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {row.label}
      </AppText>
      <View style={layout.isStacked ? styles.stack : [styles.columns, { gap: layout.columnGap }]}>
        {row.cells.map((cell) => {
          const carName = formatCarName(cell.entry, entries);
          return (
            <View key={cell.entry.id} style={!layout.isStacked && styles.column}>
              {layout.isStacked && <AppText variant="caption">{carName}</AppText>}
              <ComparisonCell
                cell={cell}
                carName={carName}
                rowLabel={row.label}
                isCompact={layout.isCompact}
                onEdit={() => onEdit(cell.entry)}
              />
            </View>
          );
        })}
      </View>
      {row.caption ? (
        <AppText variant="label" color="textMuted" style={styles.caption}>
          {row.caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  stack: { gap: spacing.md },
  caption: { fontFamily: fonts.regular, paddingTop: 2 },
});
