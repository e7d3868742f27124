import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '../components/app/AppProviders';
import { UiProvider } from '../components/ui';
import { liveQueryApi } from '../store/liveQueryApi';
import type { AppStore } from '../store';
import { loadSearchIndex, selectSearchableProducts } from '../store/searchIndex';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from './createFakeServices';
import { createTestStore, type TestState } from './createTestStore';

type RenderOptions = TestState & FakeServicesOptions & { params?: object; services?: FakeServices };

const TestStack = createNativeStackNavigator();

const openStores: AppStore[] = [];

// Clears the timers that keep unused live queries, which would otherwise outlive the test.
afterEach(() => {
  for (const store of openStores.splice(0)) store.dispatch(liveQueryApi.util.resetApiState());
});

/**
 * Renders a screen, or `() => <AnyComponent />`, inside the app's providers with fake services.
 * It is the only route, so each attempt to leave it is recorded in `navigationActions`.
 */
export async function renderScreen(
  ScreenComponent: (props: never) => ReactNode,
  options: RenderOptions = {},
) {
  const services = options.services ?? createFakeServices(options);
  const store = createTestStore(services, options);
  openStores.push(store);
  await loadSearchIndex(selectSearchableProducts(store.getState()));
  const navigationActions: NavigationAction[] = [];

  await render(
    <AppProviders services={services} store={store}>
      <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
        <UiProvider>
          <TestStack.Navigator screenOptions={{ headerShown: false }}>
            <TestStack.Screen
              name="ScreenUnderTest"
              component={ScreenComponent as ComponentType}
              initialParams={options.params}
            />
          </TestStack.Navigator>
        </UiProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return { store, services, navigationActions, user: userEvent.setup() };
}
