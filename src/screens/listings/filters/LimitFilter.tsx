import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { ListingFilters } from '../../../services/listings/filters';
import { formatQuantity, parseQuantity, quantities } from '../../../services/units/quantities';
import { formatDistance } from '../../../services/units/units';
import { useSettings } from '../../../store/settingsStore';
import { spacing } from '../../../theme';
import { formatDollars } from '../../../utils/format';
import { FilterActions } from './FilterActions';
import { SheetFilter } from './SheetFilter';

/** `presets` are in the units that the shopper sees. */
const LIMITS = {
  maxPrice: {
    quantity: quantities.askingPrice,
    presets: [10_000, 15_000, 20_000, 25_000, 30_000, 40_000],
  },
  maxMileage: {
    quantity: quantities.odometer,
    presets: [30_000, 50_000, 75_000, 100_000, 150_000, 200_000],
  },
};

type LimitField = keyof typeof LIMITS;

interface LimitFilterProps {
  field: LimitField;
  filters: ListingFilters;
  onChange: (changes: ListingFilters) => void;
}

/** The maximum price or the maximum mileage. */
export function LimitFilter({ field, filters, onChange }: LimitFilterProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const limit = filters[field];
  const formatLimit = (value: number) =>
    field === 'maxPrice' ? formatDollars(value) : formatDistance(value, units);
  return (
    <SheetFilter
      name={t(`listings.filters.${field}.name`)}
      value={limit ? t('listings.filters.upTo', { limit: formatLimit(limit) }) : undefined}
      onChange={(value: number | undefined) => onChange({ [field]: value })}
    >
      {(apply) => <LimitForm field={field} limit={limit} onApply={apply} />}
    </SheetFilter>
  );
}

interface LimitFormProps {
  field: LimitField;
  limit: number | undefined;
  onApply: (limit: number | undefined) => void;
}

function LimitForm({ field, limit, onApply }: LimitFormProps) {
  const { quantity, presets } = LIMITS[field];
  const units = useSettings((settings) => settings.units);
  const [text, setText] = useState(limit ? formatQuantity(limit, quantity, units) : '');
  const [error, setError] = useState<string>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function applyText(typedText: string) {
    if (typedText.trim() === '') return onApply(undefined);
    const parsed = parseQuantity(typedText, quantity, units);
    if (parsed.error) setError(parsed.error);
    else onApply(parsed.value);
  }

  return (
    <>
      <TextField
        label={t(`listings.filters.${field}.field`)}
        placeholder={t('listings.filters.noLimit')}
        value={text}
        error={error}
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          field === 'maxMileage' && (
            <AppText color="textMuted">{t(`listings.filters.distanceUnit.${units}`)}</AppText>
          )
        }
        onChangeText={changeText}
        onSubmitEditing={() => applyText(text)}
      />
      <View style={styles.presets}>
        {presets
          .map((preset) => formatQuantity(preset, quantity, 'us'))
          .map((presetText) => (
            <Chip
              key={presetText}
              label={presetText}
              isSelected={presetText === text}
              onPress={() => applyText(presetText)}
            />
          ))}
      </View>
      <FilterActions
        clearLabel={t(`listings.filters.${field}.clear`)}
        onClear={() => onApply(undefined)}
        onApply={() => applyText(text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
