import { createCartLine, type User } from '@petik/domain';
import {
  buildAddress,
  buildBusinessProfile,
  buildOrder,
  buildProduct,
  buildUser,
} from '@petik/domain/testing';
import { CommonActions, type NavigationState } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from './App';
import { navigationRef } from './navigation/navigationRef';
import { getDeviceKey, getUserKey, serializeEntry } from './store/persistence/storageFormat';
import { createFakeServices } from './testing';
import { buildServerData } from './testing/launchApp';

const USER = { id: 'test-user', email: 'test@example.com', isEmailVerified: true };
const PRODUCT = buildProduct();
const ORDER = buildOrder();

/** Every route receives all of these, and reads its own. */
const ROUTE_PARAMS = {
  date: ORDER.slotDate,
  email: USER.email,
  orderId: ORDER.id,
  productId: PRODUCT.id,
  publicationId: 'publication',
  resendAtMs: 0,
  section: 'payment',
  userId: USER.id,
};

/** Leave `profile` out for a signed-out user. Null is a signed-in user who has no profile yet. */
type Session = { hasLocale?: boolean; profile?: User | null };

async function renderApp({ hasLocale = true, profile }: Session) {
  const services = createFakeServices({
    dataByPath: {
      ...buildServerData(),
      [`users/${USER.id}`]: profile ?? null,
      [`users/${USER.id}/addresses`]: [buildAddress()],
      [`businessProfiles/${USER.id}`]: buildBusinessProfile(),
      [`orders/${ORDER.id}`]: ORDER,
      orders: [ORDER],
      serviceAreas: [],
      suppliers: [],
    },
  });
  const cartLine = createCartLine({ product: PRODUCT, qty: 2, isApprovedBusiness: true });
  await services.storage.multiSet([
    [getDeviceKey('preferences'), serializeEntry({ locale: hasLocale ? 'en' : null, appearance: 'system' })],
    [getUserKey(USER.id, 'cart'), serializeEntry([cartLine])],
  ]);
  await render(<App services={services} />);
  await act(() => services.emitUser(profile === undefined ? null : USER));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

/** Reads the routes from the navigators, so that a new screen is included without an edit here. */
function listRoutes() {
  const { routeNames, routes } = navigationRef.getRootState() as NavigationState;
  const tabNames = routes[0]?.state?.routeNames ?? [];
  return [
    ...tabNames.map((screen) => ({ screenName: screen, route: { name: 'Tabs', params: { screen } } })),
    ...routeNames
      .filter((name) => name !== 'Tabs')
      .map((name) => ({ screenName: name, route: { name, params: ROUTE_PARAMS } })),
  ];
}

it.each<[string, string, Session]>([
  ['a first launch', 'LanguagePicker', { hasLocale: false }],
  ['a signed-out user', 'SignIn', {}],
  ['a user with no profile', 'SignUp', { profile: null }],
  ['a buyer', 'Home', { profile: buildUser({ id: USER.id, role: 'business' }) }],
  ['staff', 'StaffOrders', { profile: buildUser({ id: USER.id, role: 'staff' }) }],
])(
  'renders every screen of %s, starting at %s, with no error or warning',
  async (_, firstScreenName, session) => {
    const services = await renderApp(session);
    const routes = listRoutes();
    expect(routes[0]?.screenName).toBe(firstScreenName);

    for (const { screenName, route } of routes) {
      await act(() => navigationRef.dispatch(CommonActions.reset({ routes: [route] })));

      expect(navigationRef.getCurrentRoute()?.name).toBe(screenName);
      expect(services.crashReporter.record).not.toHaveBeenCalled();
    }
  },
);
