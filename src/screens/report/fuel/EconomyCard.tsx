import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { CardGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import { isGasolineEquivalent } from '../../../services/fuel/fuelCost';
import {
  formatDistance,
  formatEconomy,
  getEconomyUnit,
  type Units,
} from '../../../services/units/units';
import { spacing } from '../../../theme';

const DRIVING_CYCLES = ['city', 'combined', 'highway'] as const;

interface EconomyProps {
  economy: Schemas['FuelEconomy'];
  units: Units;
}

function EconomyFigures({ economy, units }: EconomyProps) {
  const unit = getEconomyUnit(units, isGasolineEquivalent(economy));
  return (
    <View style={styles.block}>
      <AppText variant="captionStrong" color="textMuted" isCentered>
        {economy.plugIn
          ? t('report.fuel.gasolineEconomyTitle', { unit })
          : t('report.fuel.economyTitle', { unit })}
      </AppText>
      <View style={styles.figures}>
        {DRIVING_CYCLES.map((cycle) => (
          <View key={cycle} accessible style={styles.figure}>
            <AppText variant="display" color={cycle === 'combined' ? 'accentText' : 'text'}>
              {formatEconomy(economy[cycle], units)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(`report.fuel.${cycle}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

function renderFigureRow(title: string, figure: string) {
  return <ListRow title={title} trailing={<AppText variant="heading">{figure}</AppText>} />;
}

export function EconomyCard({ economy, units }: EconomyProps): ReactElement {
  const { plugIn, rangeMiles } = economy;
  const renderRangeRow = (title: string, miles: number | null) =>
    miles === null ? null : renderFigureRow(title, formatDistance(miles, units));
  return (
    <CardGroup>
      <EconomyFigures economy={economy} units={units} />
      {plugIn &&
        renderFigureRow(
          t('report.fuel.electricEconomy'),
          `${formatEconomy(plugIn.combinedMpge, units)} ${getEconomyUnit(units, true)}`,
        )}
      {plugIn && renderRangeRow(t('report.fuel.electricRange'), plugIn.electricRangeMiles)}
      {renderRangeRow(t(plugIn ? 'report.fuel.totalRange' : 'report.fuel.range'), rangeMiles)}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 14 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
  figure: { minWidth: 72, alignItems: 'center' },
});
