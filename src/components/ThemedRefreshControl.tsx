import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '../theme';

/** Forwards every prop: on Android, a scroll view passes itself and its style to its control. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  const { accentText, surface } = useThemeColors();
  return (
    <RefreshControl
      tintColor={accentText}
      colors={[accentText]}
      progressBackgroundColor={surface}
      {...props}
    />
  );
}
