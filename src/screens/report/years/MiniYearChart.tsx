import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { buildYearBars, getBarHeight } from '../../../services/years/yearBars';
import { buildYearCounts } from '../../../services/years/yearCounts';
import { YearBar } from './YearBar';

interface MiniYearChartProps {
  years: Schemas['YearStat'][];
  selectedYear: number;
}

/** The complaint bars without labels, beside Overview's rank. */
export function MiniYearChart({ years, selectedYear }: MiniYearChartProps): ReactElement {
  return (
    <View aria-hidden style={styles.chart}>
      {buildYearBars(buildYearCounts(years, 'allTime')).map(({ year, complaints }) => (
        <View key={year} style={styles.column}>
          <YearBar
            height={getBarHeight(complaints, 42, 8)}
            color={year === selectedYear ? 'accent' : 'chartBar'}
            barStyle={complaints.barStyle}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  column: { width: 8 },
});
