import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import type { FuelSettings } from '../../services/fuel/fuelCost';
import { formatQuantity, parseQuantity, quantities } from '../../services/units/quantities';
import { updateSettings, useSettings } from '../../store/settingsStore';
import { SettingsRow } from './SettingsGroup';

const FUEL_SETTINGS = {
  milesPerYear: { icon: 'road', quantity: quantities.annualDistance, isOptional: false },
  priceOverride: { icon: 'gas-pump', quantity: quantities.fuelPrice, isOptional: true },
  electricityPriceOverride: {
    icon: 'bolt',
    quantity: quantities.electricityPrice,
    isOptional: true,
  },
} as const;

interface FuelSettingProps {
  name: keyof FuelSettings;
}

/** The setting as it is typed in the shopper's units; empty for the national average. */
function useStoredText(name: keyof FuelSettings): string {
  return useSettings(({ [name]: value, units }) =>
    value === null ? '' : formatQuantity(value, FUEL_SETTINGS[name].quantity, units),
  );
}

/** A number setting's row, and the sheet that edits it. */
export function FuelSettingRow({ name }: FuelSettingProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const value = useStoredText(name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}.title.${units}`);

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  return (
    <>
      <SettingsRow
        icon={FUEL_SETTINGS[name].icon}
        title={title}
        value={
          value ? t(`settings.${name}.value.${units}`, { value }) : t('settings.nationalAverage')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
        <FuelSettingForm name={name} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

function FuelSettingForm({ name, onSaved }: FuelSettingProps & { onSaved: () => void }) {
  const { quantity, isOptional } = FUEL_SETTINGS[name];
  const units = useSettings((settings) => settings.units);
  const storedText = useStoredText(name);
  const [text, setText] = useState(storedText);
  const [error, setError] = useState<string>();

  async function saveValue(value: number | null) {
    if (await updateSettings({ [name]: value })) onSaved();
  }

  async function submitText() {
    // Parsing the displayed text again would round the stored value.
    if (text === storedText) return onSaved();
    if (isOptional && text.trim() === '') return saveValue(null);
    const parsed = parseQuantity(text, quantity, units);
    setError(parsed.error);
    if (parsed.value !== undefined) await saveValue(parsed.value);
  }

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  return (
    <>
      <AppText color="textMuted">{t(`settings.${name}.hint`)}</AppText>
      <TextField
        label={t(`settings.${name}.field.${units}`)}
        value={text}
        error={error}
        placeholder={isOptional ? t('settings.nationalAverage') : undefined}
        inputMode={quantity.fractionDigits > 0 ? 'decimal' : 'numeric'}
        returnKeyType="done"
        maxLength={14}
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={t('common.save')} onPress={submitText} />
      {isOptional && storedText !== '' && (
        <Button
          variant="text"
          label={t('settings.useNationalAverage')}
          onPress={() => saveValue(null)}
        />
      )}
    </>
  );
}
