import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { hasValidCheckDigit, replaceForbiddenLetters } from '../services/vin/vinFormat';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { CardGroup } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface VinChoicesProps {
  vins: string[];
  onChoose: (vin: string) => void;
}

/** The content of a sheet that asks which of several VINs is meant. */
export function VinChoices({ vins, onChoose }: VinChoicesProps): ReactElement {
  return (
    <>
      <AppText color="textMuted">{t('home.paste.chooseHint', { count: vins.length })}</AppText>
      <CardGroup>
        {vins.map((vin) => (
          <Touchable key={vin} onPress={() => onChoose(vin)} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="monoLarge" style={styles.vin}>
                {vin}
              </AppText>
              {!hasValidCheckDigit(replaceForbiddenLetters(vin)) && (
                <AppText variant="caption" color="accentText">
                  {t('home.vin.checkDigitMismatch')}
                </AppText>
              )}
            </View>
            <Icon name="chevron-right" size={13} color="textMuted" />
          </Touchable>
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  vin: { fontSize: 18 },
});
