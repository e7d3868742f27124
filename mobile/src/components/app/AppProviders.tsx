import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useDeviceLocale } from '../../hooks/useDeviceLocale';
import { I18nProvider } from '../../i18n';
import { ServicesContext } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { selectAppearance, selectLocale, useAppSelector, type AppStore } from '../../store';
import { ThemeProvider } from '../../theme';

function PreferenceProviders({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(selectAppearance);
  const chosenLocale = useAppSelector(selectLocale);
  const deviceLocale = useDeviceLocale();

  return (
    <ThemeProvider appearance={appearance}>
      <I18nProvider locale={chosenLocale ?? deviceLocale}>{children}</I18nProvider>
    </ThemeProvider>
  );
}

type Props = { services: Services; store: AppStore; children: ReactNode };

export function AppProviders({ services, store, children }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PreferenceProviders>{children}</PreferenceProviders>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
