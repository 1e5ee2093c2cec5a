import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardGroup } from '../../../components/Card';
import { FieldError, TextField } from '../../../components/TextField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { t } from '../../../i18n';
import { FUEL_FIELD_QUANTITIES, type FuelField } from '../../../services/fuel/fuelEstimate';
import { formatQuantity } from '../../../services/units/quantities';
import type { Units } from '../../../services/units/units';
import { fonts, MAX_FONT_SCALE, spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { Caption } from '../section/SectionText';

/** "15" on the way to "15,000" is no mistake, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 700;
const FIELD_WIDTH = 112;

function FuelFieldRow({ field, units }: { field: FuelField; units: Units }) {
  const { choices, updateChoices } = useReport();
  const width = FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { name, defaultValue, origin } = field;
  const quantity = FUEL_FIELD_QUANTITIES[name];
  const label = t(`report.fuel.fields.${name}.${units}`);
  const defaultText = defaultValue === null ? '' : formatQuantity(defaultValue, quantity, units);
  const text = choices.fuelTexts[name] ?? defaultText;
  const error = useDebouncedValue(text, ERROR_DELAY_MS) === text ? field.error : undefined;

  const setText = (nextText: string | undefined) =>
    updateChoices({ fuelTexts: { ...choices.fuelTexts, [name]: nextText } });

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{label}</AppText>
          <Caption>{t(`report.fuel.origins.${origin}`)}</Caption>
        </View>
        <TextField
          label={label}
          isLabelHidden
          value={text}
          placeholder={defaultText}
          onChangeText={setText}
          onBlur={() => text.trim() || setText(undefined)}
          inputMode={quantity.fractionDigits > 0 ? 'decimal' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          maxLength={12}
          containerStyle={{ width }}
          style={styles.input}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

export function FuelFields({ fields, units }: { fields: FuelField[]; units: Units }): ReactNode {
  if (fields.length === 0) return null;
  return (
    <CardGroup>
      {fields.map((field) => (
        <FuelFieldRow key={field.name} field={field} units={units} />
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  input: { fontFamily: fonts.bold, textAlign: 'right' },
});
