import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { readVinFromBarcode } from '../../services/vin/barcode';
import { createFrameVoter } from '../../services/vin/frameVoter';
import { readVinsFromPhoto } from '../../services/vin/photo';
import { hasValidCheckDigit } from '../../services/vin/vinFormat';
import { showToast } from '../../store/toastStore';

/** Time to move the camera or leave, before the barcode still in view is offered again. */
const RESUME_DELAY_MS = 1_200;

type ScanPhase = 'reading' | 'readingPhoto' | 'confirming' | 'resuming' | 'finished';

export interface ScanSession {
  phase: ScanPhase;
  /** The VINs last offered: one, or several from a photo. */
  vins: string[];
  handleText: (text: string) => void;
  handleBarcode: (payload: string) => void;
  choosePhoto: () => Promise<void>;
  chooseVin: (vin: string) => void;
  restartScan: () => void;
  finishScan: () => void;
}

export function useScanSession(): ScanSession {
  const { vinReader, haptics } = useServices();
  const [phase, setPhase] = useState<ScanPhase>('reading');
  const [vins, setVins] = useState<string[]>([]);
  const voterRef = useRef(createFrameVoter());

  useEffect(() => {
    if (phase !== 'resuming') return;
    const timeout = setTimeout(() => setPhase('reading'), RESUME_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  function offerVins(foundVins: string[]) {
    voterRef.current = createFrameVoter();
    haptics.play(foundVins.every(hasValidCheckDigit) ? 'success' : 'warning');
    setVins(foundVins);
    setPhase('confirming');
  }

  function offerMatch(vin: string | null) {
    if (vin) offerVins([vin]);
  }

  async function choosePhoto() {
    setPhase('readingPhoto');
    try {
      const photo = await vinReader.readPhoto();
      const foundVins = photo ? readVinsFromPhoto(photo) : [];
      if (foundVins.length > 0) return offerVins(foundVins);
      if (photo) showToast({ message: t('scanner.photo.noVin') });
    } catch {
      showToast({ message: t('scanner.photo.failed') });
    }
    setPhase('reading');
  }

  return {
    phase,
    vins,
    handleText: (text) => offerMatch(voterRef.current.addFrame(text)),
    handleBarcode: (payload) => offerMatch(readVinFromBarcode(payload)),
    choosePhoto,
    chooseVin: (vin) => setVins([vin]),
    restartScan: () => setPhase('resuming'),
    finishScan: () => setPhase('finished'),
  };
}
