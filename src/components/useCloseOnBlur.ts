import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onClose` when a link opens another screen, which an open overlay would otherwise cover. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => handleBlur());
  }, [isOpen, navigation]);
}
