import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

/** The narrowest tile that holds its text at the default text size. */
const MIN_TILE_WIDTH = 130;

/** Two tiles side by side, or one above the other when large text needs the width. */
export function TileRow({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <View style={styles.row}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
