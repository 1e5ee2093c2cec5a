import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Component, Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { rankComponents } from '../../../services/report/complaints';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';

const COLLAPSED_ROW_COUNT = 4;

type ComponentCount = Schemas['ComponentCount'];

interface ComponentBarProps extends ComponentCount {
  maximumCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function ComponentBar({ component, count, maximumCount, isSelected, onPress }: ComponentBarProps) {
  const styles = useStyles();
  const name = t(`components.${component}`);
  const complaints = t('common.complaintCount', { count });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('report.complaints.componentRow', { component: name, complaints })}
      onPress={onPress}
      style={styles.bar}
    >
      <View style={styles.row}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            isSelected && styles.selectedFill,
            { width: `${(100 * count) / maximumCount}%` },
          ]}
        />
      </View>
    </Touchable>
  );
}

interface ComponentBarsProps {
  /** Largest first. */
  componentCounts: ComponentCount[];
  selectedComponent: Component | undefined;
  onToggle: (component: Component) => void;
}

/** The counts by component. Each bar is also that component's filter. */
export function ComponentBars({
  componentCounts,
  selectedComponent,
  onToggle,
}: ComponentBarsProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCounts = rankComponents(componentCounts).filter(
    ({ component }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || component === selectedComponent,
  );
  const toggleLabel = isExpanded
    ? t('report.complaints.showFewer')
    : t('report.complaints.showAll', { count: componentCounts.length });

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText variant="heading" role="heading" style={styles.name}>
          {t('report.complaints.componentsTitle')}
        </AppText>
        {componentCounts.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
      {shownCounts.map(({ component, count }) => (
        <ComponentBar
          key={component}
          component={component}
          count={count}
          maximumCount={componentCounts[0]?.count ?? count}
          isSelected={component === selectedComponent}
          onPress={() => {
            // Collapsing brings the filtered list back into view.
            setIsExpanded(false);
            onToggle(component);
          }}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.xs, paddingBottom: 10 },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  toggle: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  bar: { justifyContent: 'center', gap: spacing.xs, paddingVertical: 6 },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.chartBar },
  selectedFill: { backgroundColor: colors.accent },
}));
