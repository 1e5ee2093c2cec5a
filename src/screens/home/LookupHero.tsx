import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientCard } from '../../components/GradientCard';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

const ICON_COLUMN_WIDTH = 48;

interface LookupHeroProps {
  onScan: () => void;
  onLookUp: () => void;
}

export function LookupHero({ onScan, onLookUp }: LookupHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <GradientCard>
      <Touchable onPress={onScan} style={styles.row}>
        <View style={[styles.iconColumn, styles.iconCircle]}>
          <Icon name="expand" size={21} color="onFill" />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color="onFill">
            {t('home.scan')}
          </AppText>
          <AppText variant="caption" color="onFillMuted">
            {t('home.scanHint')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={14} color="onFill" />
      </Touchable>
      <Touchable onPress={onLookUp} style={[styles.row, styles.secondRow]}>
        <View style={styles.iconColumn}>
          <Icon name="list-ul" size={15} color="onFill" />
        </View>
        <AppText variant="bodyStrong" color="onFill" style={styles.text}>
          {t('home.lookUp')}
        </AppText>
        <Icon name="chevron-right" size={14} color="onFill" />
      </Touchable>
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  secondRow: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.onFillTint },
  iconColumn: { width: ICON_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  iconCircle: {
    height: ICON_COLUMN_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.onFillTint,
  },
  text: { flex: 1 },
}));
