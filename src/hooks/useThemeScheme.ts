import { useColorScheme } from 'react-native';
import { useSettings } from '../store/settingsStore';
import type { ColorScheme } from '../theme';

export function useThemeScheme(): ColorScheme {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return theme === 'automatic' ? systemScheme : theme;
}
