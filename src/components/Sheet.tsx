import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { useCloseOnBlur } from './useCloseOnBlur';

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the shopper closes the sheet; the owner then sets `isOpen` to false. */
  onClose: () => void;
  /** If false, swipes and presses outside do nothing, so that typed text is not lost by accident. */
  isDismissible?: boolean;
  /** Leaves the screen undimmed, for a dismissible sheet that the shopper compares with it. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that fits its content. It renders outside the screen's navigation context. */
export function Sheet({
  isOpen,
  title,
  onClose,
  isDismissible = true,
  isBackdropClear,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const closingBackdrop = isBackdropClear ? ClearBackdrop : ClosingBackdrop;
  const isPresentedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useCloseOnBlur(isOpen, onClose);
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      // dismiss() on a sheet that is already closed would make the next present() do nothing.
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      enablePanDownToClose={isDismissible}
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={isDismissible ? closingBackdrop : StaticBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerComponent={SheetContainer}
      // By default the whole sheet is one "adjustable" element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="xmark"
              label={t('common.close')}
              color="textMuted"
              onPress={onClose}
            />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const backdropProps = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function ClosingBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...backdropProps} />;
}

function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...backdropProps} opacity={0.05} />;
}

function StaticBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...backdropProps} pressBehavior="none" />;
}

/** Keeps VoiceOver out of the screen behind. On phones, a `View` ignores `aria-modal`. */
function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
}));
