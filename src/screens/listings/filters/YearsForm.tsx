import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import {
  parseYearRange,
  type YearErrors,
  type YearRange,
} from '../../../services/listings/yearRange';
import { spacing } from '../../../theme';
import { FilterActions } from './FilterActions';

const FIELDS = ['yearFrom', 'yearTo'] as const;

interface YearsFormProps {
  range: YearRange;
  onApply: (range: YearRange) => void;
}

export function YearsForm({ range, onApply }: YearsFormProps): ReactElement {
  const [texts, setTexts] = useState({
    yearFrom: String(range.yearFrom ?? ''),
    yearTo: String(range.yearTo ?? ''),
  });
  const [errors, setErrors] = useState<YearErrors>({});

  function handleChangeText(field: keyof YearRange, text: string) {
    setTexts({ ...texts, [field]: text });
    setErrors({});
  }

  function handleApply() {
    const result = parseYearRange(texts);
    if ('errors' in result) setErrors(result.errors);
    else onApply(result.range);
  }

  return (
    <>
      <View style={styles.fields}>
        {FIELDS.map((field) => (
          <TextField
            key={field}
            label={t(`listings.filters.${field}`)}
            placeholder={t('listings.filters.yearPlaceholder')}
            value={texts[field]}
            error={errors[field]}
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
            onChangeText={(text) => handleChangeText(field, text)}
            onSubmitEditing={handleApply}
            containerStyle={styles.field}
          />
        ))}
      </View>
      <FilterActions
        clearLabel={t('listings.filters.anyYear')}
        onClear={() => onApply({ yearFrom: undefined, yearTo: undefined })}
        onApply={handleApply}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
