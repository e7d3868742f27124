import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './components/app/AppProviders';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { UiProvider } from './components/ui';
import { fontSources } from './constants/fonts';
import { linking } from './navigation/linking';
import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionLoadingScreen } from './screens/SessionLoadingScreen';
import { useServices } from './services/ServicesContext';
import type { Services } from './services/types';
import { createStore, selectSessionStatus, useAppSelector } from './store';
import { startApp } from './store/session/startApp';
import { useNavigationTheme } from './theme';

void SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { crashReporter } = useServices();
  const navigationTheme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const sessionStatus = useAppSelector(selectSessionStatus);
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => 'Petik' }}
    >
      <UiProvider>
        <ErrorBoundary crashReporter={crashReporter}>
          {/* The navigator waits for the profile, so that the link that opened the app finds its route. */}
          {sessionStatus === 'loadingProfile' ? (
            <SessionLoadingScreen />
          ) : (
            <RootNavigator sessionStatus={sessionStatus} />
          )}
        </ErrorBoundary>
      </UiProvider>
    </NavigationContainer>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const startup = startApp(store, services);
    return () => void startup.then((stopApp) => stopApp());
  }, [store, services]);

  return (
    <AppProviders services={services} store={store}>
      <AppContent />
    </AppProviders>
  );
}
