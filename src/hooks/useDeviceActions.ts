import { useMemo } from 'react';
import { t } from '../i18n';
import { showToast } from '../store/toastStore';
import { useServices } from './useServices';

const NHTSA_RECALLS_URL = 'https://www.nhtsa.gov/recalls';

/** Actions that leave the app. Each reports its own failure in a toast, and never rejects. */
export interface DeviceActions {
  copyVin(vin: string): Promise<void>;
  /** Opens `url`, after copying `vin` for the page's search field if one is given. */
  openPage(url: string, vin?: string | null): Promise<void>;
  openNhtsaRecallCheck(vin?: string | null): Promise<void>;
  shareText(text: string): Promise<void>;
}

export function useDeviceActions(): DeviceActions {
  const { clipboard, links, sharing } = useServices();

  return useMemo(() => {
    const copyVin = (vin: string) =>
      clipboard.writeText(vin).then(
        () => showToast({ message: t('common.vinCopied') }),
        () => showToast({ message: t('common.copyFailed') }),
      );

    const openPage = async (url: string, vin?: string | null) => {
      if (vin) await copyVin(vin);
      await links.openUrl(url).catch(() => showToast({ message: t('common.linkFailed') }));
    };

    const shareText = async (text: string) => {
      try {
        if ((await sharing.shareText(text)) === 'copied') {
          showToast({ message: t('common.textCopied') });
        }
      } catch {
        showToast({ message: t('common.shareFailed') });
      }
    };

    return {
      copyVin,
      openPage,
      openNhtsaRecallCheck: (vin) => openPage(NHTSA_RECALLS_URL, vin),
      shareText,
    };
  }, [clipboard, links, sharing]);
}
