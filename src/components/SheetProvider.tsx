import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const UpdateOpenCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Hosts the sheets, and hides `children` from TalkBack while one is open: Android has no modal flag. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <UpdateOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </UpdateOpenCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const updateOpenCount = useContext(UpdateOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    updateOpenCount((count) => count + 1);
    return () => updateOpenCount((count) => count - 1);
  }, [isOpen, updateOpenCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
