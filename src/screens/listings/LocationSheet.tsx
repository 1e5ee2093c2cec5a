import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { LocationForm } from './LocationForm';

interface LocationSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Changes the search location in the settings. */
export function LocationSheet({ isOpen, onClose }: LocationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={t('listings.location.title')} onClose={onClose}>
      <LocationForm onStored={onClose} />
    </Sheet>
  );
}
