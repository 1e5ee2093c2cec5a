import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, type ColorScheme, colorsByScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('dark');

export function useThemeColors(): Colors {
  return colorsByScheme[useContext(ThemeContext)];
}

/** Builds the styles once per scheme, and returns a hook that selects the current scheme's. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ThemeContext)];
  };
}
