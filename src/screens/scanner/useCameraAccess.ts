import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useIsInForeground } from './useIsInForeground';

type CameraAccess = 'asking' | 'granted' | 'denied' | 'no_camera' | 'no_recognizer';

function resolveAccess(permission: Promise<boolean>): Promise<CameraAccess> {
  return permission.then(
    (isGranted) => (isGranted ? 'granted' : 'denied'),
    () => 'no_camera',
  );
}

/** Asks for the camera once. After a denial it checks again on each return to the app. */
export function useCameraAccess(): CameraAccess {
  const { vinReader } = useServices();
  const [access, setAccess] = useState<CameraAccess>(
    vinReader.isAvailable ? 'asking' : 'no_recognizer',
  );
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (vinReader.isAvailable) void resolveAccess(vinReader.requestPermission()).then(setAccess);
  }, [vinReader]);

  useEffect(() => {
    if (access !== 'denied' || !isInForeground) return;
    void resolveAccess(vinReader.hasPermission()).then(setAccess);
  }, [access, isInForeground, vinReader]);

  return access;
}
