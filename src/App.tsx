import type { InitialState } from '@react-navigation/native';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './AppProviders';
import { iconFontAssets } from './components/Icon';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { AppServices } from './services/AppServices';
import { loadStores } from './store/loadStores';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

interface AppProps {
  services: AppServices;
  /** The screens to start on. By default: the link that opened the app, or Home. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactElement {
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [startState, setStartState] = useState(initialState);

  useEffect(() => {
    if (status !== 'loading') return SplashScreen.hide();
    // Without its fonts the app is still usable. Without its stores it would look emptied.
    const fontsLoaded = loadFonts({ ...fontAssets, ...iconFontAssets }).catch(console.warn);
    Promise.all([loadStores(), fontsLoaded]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);

  return (
    <AppProviders services={services}>
      {status === 'failed' && <RecoveryScreen onRestart={() => setStatus('loading')} />}
      {status === 'ready' && (
        <ErrorBoundary
          onReset={() => setStartState(HOME_STATE)}
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryScreen onRestart={resetErrorBoundary} />
          )}
        >
          <AppNavigation initialState={startState} />
        </ErrorBoundary>
      )}
    </AppProviders>
  );
}
