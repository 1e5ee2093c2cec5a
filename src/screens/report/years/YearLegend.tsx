import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import type { BarStyle, YearBars } from '../../../services/years/yearBars';
import { type ColorName, spacing } from '../../../theme';
import { Caption } from '../section/SectionText';
import { YearBar } from './YearBar';

const MARKED_STYLES = ['hatched', 'incomplete', 'open', 'unknown'] as const;

interface LegendItemProps {
  label: string;
  color: ColorName;
  barStyle: BarStyle;
}

function LegendItem({ label, color, barStyle }: LegendItemProps) {
  return (
    <View style={styles.item}>
      <View style={styles.swatch}>
        <YearBar height={12} color={color} barStyle={barStyle} />
      </View>
      <Caption>{label}</Caption>
    </View>
  );
}

/** Explains the two colours, and the marks that `yearBars` uses. */
export function YearLegend({ yearBars }: { yearBars: YearBars[] }): ReactElement {
  const usedStyles = yearBars.flatMap((bars) => [bars.complaints.barStyle, bars.recalls.barStyle]);
  return (
    <View style={styles.legend}>
      <LegendItem label={t('report.years.legend.complaints')} color="chartBar" barStyle="solid" />
      <LegendItem label={t('report.years.legend.recalls')} color="danger" barStyle="solid" />
      {MARKED_STYLES.filter((barStyle) => usedStyles.includes(barStyle)).map((barStyle) => (
        <LegendItem
          key={barStyle}
          label={t(`report.years.legend.${barStyle}`)}
          color="chartBar"
          barStyle={barStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14 },
});
