import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { formatLocation } from '../../services/listings/searchLocation';
import { useSettings } from '../../store/settingsStore';
import { LocationForm } from './LocationForm';

interface LocationSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the search location in the settings. */
export function LocationSheet({ isOpen, onClose }: LocationSheetProps): ReactElement {
  const location = useSettings((settings) => settings.location);
  return (
    <Sheet isOpen={isOpen} title={t('listings.location.title')} onClose={onClose}>
      {location && (
        <AppText variant="bodyStrong">
          {t('listings.location.current', { location: formatLocation(location) })}
        </AppText>
      )}
      <LocationForm onStored={onClose} />
    </Sheet>
  );
}
