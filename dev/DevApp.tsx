import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createQueryClient } from '../src/hooks/createQueryClient';
import { useThemeScheme } from '../src/hooks/useThemeScheme';
import type { AppServices } from '../src/services/AppServices';
import { clearResponseCache } from '../src/services/storage/responseCache';
import { ThemeContext } from '../src/theme';
import { DevBanner } from './banner/DevBanner';

const queryClient = createQueryClient();

/** The app under the "Sample data" banner, which restarts it to open a sample or apply a fault. */
export function DevApp({ services }: { services: AppServices }): ReactElement {
  const [launch, setLaunch] = useState<{ id: number; initialState?: InitialState }>({ id: 0 });

  function openReport(vin: string) {
    const initialState = { routes: [{ name: 'Tabs' }, { name: 'Report', params: { vin } }] };
    setLaunch(({ id }) => ({ id: id + 1, initialState }));
  }

  async function restartWithoutCache() {
    await clearResponseCache();
    setLaunch(({ id }) => ({ id: id + 1 }));
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeContext value={useThemeScheme()}>
            <BottomSheetModalProvider>
              <DevBanner
                client={services.apiClient}
                onSelectVin={openReport}
                onFaultsChange={restartWithoutCache}
              />
              <App key={launch.id} services={services} initialState={launch.initialState} />
            </BottomSheetModalProvider>
          </ThemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
