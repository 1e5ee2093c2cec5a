import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function CopyableVin({ vin, onCopy }: { vin: string; onCopy: () => void }): ReactElement {
  return (
    <Touchable aria-label={t('common.copyVin', { vin })} onPress={onCopy} style={styles.row}>
      <AppText variant="mono" color="textMuted" style={styles.vin}>
        {vin}
      </AppText>
      <Icon name="copy" size={13} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a 44-point target from spreading the lines around it.
  row: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -10,
  },
  vin: { flexShrink: 1 },
});
