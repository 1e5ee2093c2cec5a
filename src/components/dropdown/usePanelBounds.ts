import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

const HEADER_HEIGHT = 113;
const ROW_HEIGHT = 49;

/**
 * Places an open list within reach of the thumb, and above the keyboard. Its minimum height is
 * that of all `rowCount` rows, so that the search field stays still while it filters them.
 */
export function usePanelBounds(rowCount: number): ViewStyle {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxl - bottom;
  const minHeight = Math.min(HEADER_HEIGHT + rowCount * ROW_HEIGHT, maxHeight);
  return { position: 'absolute', bottom, minHeight, maxHeight };
}
