import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { GradientCard } from '../../../components/GradientCard';
import { t } from '../../../i18n';
import type { FuelEstimate } from '../../../services/fuel/fuelEstimate';
import { formatFuelName } from '../../../services/fuel/fuelText';
import { formatDistance, type Units } from '../../../services/units/units';
import { createThemedStyles, spacing } from '../../../theme';
import { formatDollars, joinParts } from '../../../utils/format';

/** The distance that EPA's own yearly cost assumes. */
const AGENCY_MILES_PER_YEAR = 15_000;

function AgencyCost({ cost, units }: { cost: number | null; units: Units }) {
  const styles = useStyles();
  const distance = formatDistance(AGENCY_MILES_PER_YEAR, units);
  return (
    <View style={styles.agencyRow}>
      <AppText variant="caption" color="onFill" style={styles.agencyLabel}>
        {t('report.fuel.agencyCost', { distance })}
      </AppText>
      <AppText variant="heading" color="onFill">
        {cost === null ? t('report.notAvailable') : formatDollars(cost)}
      </AppText>
    </View>
  );
}

function YearlyCost({ cost, needsInput }: { cost: number | null; needsInput: boolean }) {
  const styles = useStyles();
  if (cost === null && !needsInput) {
    return (
      <AppText variant="display" color="onFill">
        {t('report.notAvailable')}
      </AppText>
    );
  }
  return (
    <View style={styles.cost}>
      <AppText variant="hero" color="onFill" aria-live="polite">
        {cost === null ? t('report.fuel.unknownCost') : formatDollars(cost)}
      </AppText>
      <AppText variant="heading" color="onFillMuted">
        {t('report.fuel.aYear')}
      </AppText>
    </View>
  );
}

interface FuelCostCardProps {
  economy: Schemas['FuelEconomy'];
  estimate: FuelEstimate;
  units: Units;
}

export function FuelCostCard({ economy, estimate, units }: FuelCostCardProps): ReactElement {
  const styles = useStyles();
  const { yearlyCost, milesPerYear, fields } = estimate;
  const isElectric = economy.fuelType === 'electricity';
  const needsInput = fields.some((field) => field.value === null);
  const title =
    isElectric && milesPerYear
      ? t('report.fuel.ownCostTitle', { distance: formatDistance(milesPerYear, units) })
      : t('report.fuel.costTitle');
  const detail = joinParts([
    yearlyCost !== null && t('report.fuel.monthlyCost', { cost: formatDollars(yearlyCost / 12) }),
    needsInput && t('report.fuel.needsInput'),
    formatFuelName(economy),
  ]);

  return (
    <GradientCard>
      {isElectric && <AgencyCost cost={economy.agencyAnnualCost} units={units} />}
      <View style={styles.body}>
        <AppText variant="captionStrong" color="onFill" role="heading">
          {title}
        </AppText>
        <YearlyCost cost={yearlyCost} needsInput={needsInput} />
        <AppText variant="caption" color="onFillMuted">
          {detail}
        </AppText>
      </View>
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: 2, padding: 18 },
  cost: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  agencyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.onFillTint,
  },
  agencyLabel: { flex: 1 },
}));
