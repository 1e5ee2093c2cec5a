import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSettings } from '../store/settingsStore';

/** Applies the theme setting to system views, such as Android's navigation bar. */
export function useSystemAppearance(): void {
  const theme = useSettings((settings) => settings.theme);
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'automatic' ? 'unspecified' : theme);
  }, [theme]);
}
