import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useSettings } from '../store/settingsStore';
import type { ColorScheme } from '../theme';

/** Returns the scheme, and applies it to system views such as Android's navigation bar. */
export function useThemeScheme(): ColorScheme {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'automatic' ? 'unspecified' : theme);
  }, [theme]);
  return theme === 'automatic' ? systemScheme : theme;
}
