import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './hooks/createQueryClient';
import { useQueryTriggers } from './hooks/useQueryTriggers';
import { ServicesContext } from './hooks/useServices';
import { useThemeScheme } from './hooks/useThemeScheme';
import type { AppServices } from './services/AppServices';
import { createResponseCache } from './services/storage/responseCache';
import { getSavedResponseKeys } from './store/garageStore';
import { ThemeContext } from './theme';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [allServices] = useState(() => ({
    ...services,
    responseCache: createResponseCache(getSavedResponseKeys),
  }));
  const scheme = useThemeScheme();
  useQueryTriggers(services.network);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={allServices}>
            <QueryClientProvider client={queryClient}>
              <ThemeContext value={scheme}>{children}</ThemeContext>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
