import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useContext, useMemo } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { useSystemAppearance } from '../hooks/useSystemAppearance';
import { colorsByScheme, ThemeContext } from '../theme';
import { BackgroundSync } from './BackgroundSync';
import { RootNavigator } from './RootNavigator';
import { ToastHost } from './ToastHost';
import { linking } from './linking';

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const scheme = useContext(ThemeContext);
  useSystemAppearance();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = colorsByScheme[scheme];
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      <ToastHost />
      <BackgroundSync />
    </NavigationContainer>
  );
}
