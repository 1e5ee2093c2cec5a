import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import {
  type DetailsErrors,
  type DetailsTexts,
  formatDetails,
  parseDetails,
} from '../../services/garage/detailsForm';
import { type GarageEntry, MAX_NOTE_LENGTH } from '../../services/garage/garageEntry';
import { updateEntryDetails } from '../../store/garageStore';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';

interface DetailsFormProps {
  entry: GarageEntry;
  /** Hides the form, and keeps what was typed. */
  isHidden: boolean;
  onChange: (isChanged: boolean) => void;
  onSaved: () => void;
}

export function DetailsForm({
  entry,
  isHidden,
  onChange,
  onSaved,
}: DetailsFormProps): ReactElement | null {
  const units = useSettings((settings) => settings.units);
  const storedTexts = formatDetails(entry, units);
  const [texts, setTexts] = useState(storedTexts);
  const [errors, setErrors] = useState<DetailsErrors>({});

  async function saveDetails() {
    const { details, errors: parseErrors = {} } = parseDetails(texts, entry, units);
    setErrors(parseErrors);
    if (details && (await updateEntryDetails(entry.id, details))) onSaved();
  }

  const bindField = (name: keyof DetailsTexts) => ({
    value: texts[name],
    error: errors[name],
    onChangeText(text: string) {
      const nextTexts = { ...texts, [name]: text };
      setTexts(nextTexts);
      setErrors({ ...errors, [name]: undefined });
      onChange(!shallow(nextTexts, storedTexts));
    },
  });

  const numberFieldProps = {
    inputMode: 'numeric',
    returnKeyType: 'done',
    maxLength: 14,
    placeholder: t('garage.details.optional'),
    containerStyle: styles.numberField,
    onSubmitEditing: saveDetails,
  } as const;

  if (isHidden) return null;
  return (
    <View style={styles.form}>
      <View style={styles.noteField}>
        <View style={styles.noteHeader}>
          <AppText variant="bodyStrong">{t('garage.details.note')}</AppText>
          <AppText
            variant="caption"
            color={texts.note.length < MAX_NOTE_LENGTH ? 'textMuted' : 'accentText'}
          >
            {t('garage.details.noteCounter', { length: texts.note.length, limit: MAX_NOTE_LENGTH })}
          </AppText>
        </View>
        <TextField
          label={t('garage.details.note')}
          isLabelHidden
          multiline
          maxLength={MAX_NOTE_LENGTH}
          placeholder={t('garage.details.notePlaceholder')}
          style={styles.noteInput}
          {...bindField('note')}
        />
      </View>
      <View style={styles.numberFields}>
        <TextField
          label={t('garage.details.price')}
          {...numberFieldProps}
          {...bindField('price')}
        />
        <TextField
          label={t(`garage.details.mileage.${units}`)}
          {...numberFieldProps}
          {...bindField('mileage')}
        />
      </View>
      <Button label={t('common.save')} onPress={saveDetails} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  noteField: { gap: spacing.sm },
  noteHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  // A longer note scrolls inside the field, so that its last line stays above the keyboard.
  noteInput: { minHeight: 112, maxHeight: 160, paddingVertical: spacing.md, verticalAlign: 'top' },
  numberFields: { flexDirection: 'row', gap: spacing.md },
  numberField: { flex: 1 },
});
