import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { OptionList } from '../../../components/OptionList';
import { Sheet } from '../../../components/Sheet';
import { useFuel } from '../../../hooks/useFuel';
import { t } from '../../../i18n';
import { radii, spacing } from '../../../theme';
import { useReport } from '../ReportContext';

/** Lists the options of the report's own response, so it stays while another loads or fails. */
export function ConfigurationSelect(): ReactNode {
  const { query, choices, updateChoices } = useReport();
  const { options = [], configuration } = useFuel(query).data ?? {};
  const [isOpen, setIsOpen] = useState(false);
  const defaultId = configuration?.fuelVehicleId;
  const selectedId = choices.fuelVehicleId ?? defaultId;
  const label = options.find((option) => option.fuelVehicleId === selectedId)?.label;

  function handleChange(fuelVehicleId: string) {
    // The default configuration is loaded already, so choosing it must also work offline.
    updateChoices({ fuelVehicleId: fuelVehicleId === defaultId ? undefined : fuelVehicleId });
    setIsOpen(false);
  }

  if (options.length === 0) return null;
  if (options.length === 1 && label) return <AppText variant="heading">{label}</AppText>;
  return (
    <>
      <TouchableCard
        aria-label={label && t('report.fuel.configurationButton', { label })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      >
        <AppText style={styles.label}>{label ?? t('report.fuel.chooseConfiguration')}</AppText>
        <Icon name="chevron-down" size={13} color="textMuted" />
      </TouchableCard>
      <Sheet
        isOpen={isOpen}
        title={t('report.fuel.configurationTitle')}
        onClose={() => setIsOpen(false)}
      >
        <OptionList
          label={t('report.fuel.configurationTitle')}
          options={options.map((option) => ({ label: option.label, value: option.fuelVehicleId }))}
          value={selectedId}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
});
