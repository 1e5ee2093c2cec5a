import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { VIN_LENGTH } from '../../services/vin/vinFormat';
import { fonts, spacing } from '../../theme';
import type { VinForm } from './useVinForm';

/** In a narrower window the counter moves up to the label, so that all 17 characters show. */
const MIN_WIDTH_FOR_INLINE_COUNTER = 375;

interface VinFieldProps {
  form: VinForm;
  /** A control at the end of the label's row. */
  labelAction: ReactNode;
  ref: Ref<TextInput>;
}

export function VinField({ form, labelAction, ref }: VinFieldProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isCounterInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_COUNTER;
  const counter = <Counter length={form.input.length} />;

  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong">{t('home.vin.label')}</AppText>
        {!isCounterInline && counter}
        <View style={styles.labelAction}>{labelAction}</View>
      </View>
      {/* No maxLength: it would cut a pasted ad before its VIN. */}
      <TextField
        ref={ref}
        label={t('home.vin.label')}
        isLabelHidden
        placeholder={t('home.vin.placeholder')}
        value={form.input}
        error={form.error}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
        // Android keyboards that compose words repeat characters when the value is upper-cased.
        // The visible-password keyboard composes nothing, and has a row of digits.
        keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        style={styles.input}
        trailing={
          <View style={styles.trailing}>
            {isCounterInline && counter}
            {form.input !== '' && (
              <IconButton
                icon="circle-xmark"
                label={t('home.vin.clear')}
                color="textMuted"
                size={16}
                onPress={() => form.fillInput('')}
                style={styles.clearButton}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

function Counter({ length }: { length: number }) {
  return (
    <AppText variant="mono" color={length > VIN_LENGTH ? 'danger' : 'textMuted'}>
      {t('home.vin.counter', { length })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  labelAction: { flexGrow: 1, alignItems: 'flex-end' },
  input: { fontFamily: fonts.mono, fontSize: 18 },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  clearButton: { marginLeft: -spacing.xs, marginRight: -14 },
});
