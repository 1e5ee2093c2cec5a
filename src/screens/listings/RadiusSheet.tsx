import type { ReactElement } from 'react';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { formatRadius, RADIUS_OPTIONS_MILES } from '../../services/listings/radius';
import { updateSettings, useSettings } from '../../store/settingsStore';

interface RadiusSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the search radius in the settings. */
export function RadiusSheet({ isOpen, onClose }: RadiusSheetProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const radiusMiles = useSettings((settings) => settings.radiusMiles);

  async function selectRadius(miles: number) {
    if (await updateSettings({ radiusMiles: miles })) onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('listings.filters.radius')} onClose={onClose}>
      <OptionList
        label={t('listings.filters.radius')}
        options={RADIUS_OPTIONS_MILES.map((value) => ({
          value,
          label: formatRadius(value, units),
        }))}
        value={radiusMiles}
        onChange={selectRadius}
      />
    </Sheet>
  );
}
