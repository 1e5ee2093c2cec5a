import { useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

// The library's own mock always shows its content; this one shows it only while presented.
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
