import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { YearCount } from '../../../services/years/yearCounts';
import { sortByComplaints } from '../../../services/years/yearRanking';
import {
  describeYear,
  formatComplaintFigure,
  listYearDetails,
} from '../../../services/years/yearText';
import { spacing } from '../../../theme';
import type { YearListProps } from './YearChart';

interface YearRowProps {
  stat: YearCount;
  isSelected: boolean;
  onPress: () => void;
}

function YearRow({ stat, isSelected, onPress }: YearRowProps) {
  return (
    <Touchable aria-label={describeYear(stat, isSelected)} onPress={onPress} style={styles.row}>
      <AppText variant="heading" color={isSelected ? 'accentText' : 'text'} style={styles.year}>
        {stat.year}
      </AppText>
      <View style={styles.details}>
        {listYearDetails(stat).map((line, index) => (
          <AppText key={line} variant="caption" color={index === 0 ? 'text' : 'textMuted'}>
            {line}
          </AppText>
        ))}
      </View>
      <AppText variant="bodyStrong">{formatComplaintFigure(stat)}</AppText>
      <Icon name="chevron-right" size={13} color="textMuted" />
    </Touchable>
  );
}

/** The chart's text equivalent, with full-size targets. */
export function YearRows({ counts, selectedYear, onOpenYear }: YearListProps): ReactElement {
  return (
    <CardGroup>
      {sortByComplaints(counts).map((stat) => (
        <YearRow
          key={stat.year}
          stat={stat}
          isSelected={stat.year === selectedYear}
          onPress={() => onOpenYear(stat.year)}
        />
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  year: { minWidth: 42 },
  details: { flex: 1 },
});
