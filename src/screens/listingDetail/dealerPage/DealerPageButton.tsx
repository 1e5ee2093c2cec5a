import { type ReactElement, useState } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import type { Listing } from '../../../api/listings';
import { Button } from '../../../components/Button';
import { useDeviceActions } from '../../../hooks/useDeviceActions';
import { t } from '../../../i18n';
import { isWebUrl } from '../../../services/listings/webUrl';
import { showToast } from '../../../store/toastStore';
import { DealerPage } from './DealerPage';

interface DealerPageButtonProps {
  listing: Listing;
  style: StyleProp<ViewStyle>;
}

/** Opens the dealer's link in the in-app browser. The web version has none, and opens a tab. */
export function DealerPageButton({ listing, style }: DealerPageButtonProps): ReactElement {
  const { dealerName, dealerUrl } = listing;
  const { openPage } = useDeviceActions();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    if (!isWebUrl(dealerUrl)) showToast({ message: t('listings.dealerPage.invalidLink') });
    else if (Platform.OS === 'web') void openPage(dealerUrl);
    else setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('listings.detail.openDealerPage')}
        onPress={handlePress}
        style={style}
      />
      {isOpen && <DealerPage title={dealerName} url={dealerUrl} onClose={() => setIsOpen(false)} />}
    </>
  );
}
