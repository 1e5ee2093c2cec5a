import { type ReactElement, useCallback, useEffect } from 'react';
import type { RootScreenProps, VinEntryRequest } from '../../navigation/routes';
import { CameraDenied } from './CameraDenied';
import { ConfirmSheet } from './ConfirmSheet';
import { Viewfinder } from './Viewfinder';
import { useCameraAccess } from './useCameraAccess';
import { useScanSession } from './useScanSession';

export function ScannerScreen({ navigation }: RootScreenProps<'Scanner'>): ReactElement {
  const access = useCameraAccess();
  const session = useScanSession();
  const openVinField = useCallback(
    (params: VinEntryRequest) => navigation.popTo('Tabs', { screen: 'Home', params }),
    [navigation],
  );

  useEffect(() => {
    if (access === 'no_recognizer' || access === 'no_camera') {
      openVinField({ scannerFailure: access });
    }
  }, [access, openVinField]);

  const sharedProps = { session, onClose: navigation.goBack, onType: () => openVinField({}) };
  return (
    <>
      {access === 'denied' ? (
        <CameraDenied {...sharedProps} />
      ) : (
        <Viewfinder
          {...sharedProps}
          isCameraAllowed={access === 'granted'}
          onFailure={() => openVinField({ scannerFailure: 'no_camera' })}
        />
      )}
      <ConfirmSheet
        session={session}
        // Replacing the scanner makes Back lead to where the shopper started, not to the camera.
        onUse={(vin) => navigation.replace('Report', { vin })}
        onEdit={(vin) => openVinField({ vin })}
      />
    </>
  );
}
