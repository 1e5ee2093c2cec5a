import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { t } from '../../../i18n';
import { buildYearBars, getBarHeight, type YearBars } from '../../../services/years/yearBars';
import type { YearCount } from '../../../services/years/yearCounts';
import { type ColorName, spacing } from '../../../theme';
import { YearBar } from './YearBar';
import { YearLegend } from './YearLegend';

const COMPLAINT_BAR_HEIGHT = 150;
const RECALL_BAR_HEIGHT = 32;
const LABEL_HEIGHT = 18;

// Ten labels share one row, so they keep their size. The rows under the chart scale instead.
function BarLabel({ text, color = 'textMuted' }: { text: string; color?: ColorName }) {
  return (
    <AppText variant="label" color={color} isCentered allowFontScaling={false} style={styles.label}>
      {text}
    </AppText>
  );
}

interface YearColumnProps extends YearBars {
  isSelected: boolean;
  onPress: () => void;
}

/** The whole column is the target, so that a short bar is as easy to press as a tall one. */
function YearColumn({ year, complaints, recalls, isSelected, onPress }: YearColumnProps) {
  return (
    <Pressable
      testID={`year-bar-${year}`}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <View style={styles.complaints}>
        <BarLabel text={complaints.label} color={isSelected ? 'text' : 'textMuted'} />
        <YearBar
          height={getBarHeight(complaints, COMPLAINT_BAR_HEIGHT, 16)}
          color={isSelected ? 'accent' : 'chartBar'}
          barStyle={complaints.barStyle}
          radius={5}
        />
      </View>
      <BarLabel text={`’${String(year).slice(2)}`} color={isSelected ? 'accentText' : 'text'} />
      <View style={styles.recalls}>
        <YearBar
          height={getBarHeight(recalls, RECALL_BAR_HEIGHT, 12)}
          color={recalls.fraction > 0 ? 'danger' : 'chartBar'}
          barStyle={recalls.barStyle}
          radius={4}
        />
        <BarLabel text={recalls.label} />
      </View>
    </Pressable>
  );
}

export interface YearListProps {
  counts: YearCount[];
  selectedYear: number;
  onOpenYear: (year: number) => void;
}

/** To a screen reader this is one image. `YearRows` has its figures and its actions. */
export function YearChart({ counts, selectedYear, onOpenYear }: YearListProps): ReactElement {
  const yearBars = buildYearBars(counts);
  return (
    <Card accessible role="img" aria-label={t('report.years.chartLabel')} style={styles.card}>
      <View style={styles.columns}>
        {yearBars.map((bars) => (
          <YearColumn
            key={bars.year}
            {...bars}
            isSelected={bars.year === selectedYear}
            onPress={() => onOpenYear(bars.year)}
          />
        ))}
      </View>
      <YearLegend yearBars={yearBars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 64, gap: spacing.xs },
  pressed: { opacity: 0.6 },
  complaints: { minHeight: COMPLAINT_BAR_HEIGHT + LABEL_HEIGHT, justifyContent: 'flex-end' },
  recalls: { minHeight: RECALL_BAR_HEIGHT + LABEL_HEIGHT },
  label: { lineHeight: LABEL_HEIGHT },
});
