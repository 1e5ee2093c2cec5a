import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';

// The library's own mock always shows its content; this one shows it only while presented,
// and outside the screen, as the real one does.
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
