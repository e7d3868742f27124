import type { AuthUser, Services, Unsubscribe } from '../../services/types';
import { selectHasListenerFailed } from '../catalogSlice';
import { clockOffsetRestored } from '../clockSlice';
import { networkChanged, serverReachabilityChanged } from '../connectivitySlice';
import type { AppStore } from '../createStore';
import { liveQueryApi } from '../liveQueryApi';
import { readDeviceData } from '../persistence/deviceData';
import { startPersistence } from '../persistence/startPersistence';
import { removeUserEntries } from '../persistence/storageFormat';
import { readUserData } from '../persistence/userData';
import { preferencesRestored } from '../preferencesSlice';
import { sessionEnded, sessionStarted } from '../sessionEvents';
import { selectAuthUser } from '../sessionSlice';
import { retryConnection } from './retryConnection';
import { watchUserData } from './watchUserData';

/** Auth checks a restored user with the server, and waits far longer than this when it gets no answer. */
export const AUTH_RESTORE_TIMEOUT_MS = 8000;

async function startSession(store: AppStore, { storage }: Services, user: AuthUser) {
  store.dispatch(sessionStarted({ user, storedData: await readUserData(storage, user.id) }));
}

async function endSession(store: AppStore, { storage, removeSharedFiles, crashReporter }: Services) {
  store.dispatch(sessionEnded());
  store.dispatch(liveQueryApi.util.resetApiState());
  store.dispatch(serverReachabilityChanged(true));
  await removeUserEntries(storage).catch(crashReporter.record);
  await removeSharedFiles().catch(crashReporter.record);
}

/** Auth can wait on the network before it reports the user, so the last user's data is shown without it. */
async function restoreStoredState(store: AppStore, services: Services) {
  const { preferences, clockOffsetMs, signedInUser } = await readDeviceData(services.storage);
  if (preferences) store.dispatch(preferencesRestored(preferences));
  if (clockOffsetMs) store.dispatch(clockOffsetRestored(clockOffsetMs));
  if (signedInUser) await startSession(store, services, signedInUser);
}

function watchSession(store: AppStore, services: Services): Unsubscribe {
  let unsubscribeFromUserData: Unsubscribe | null = null;

  function watchUser(user: AuthUser | null) {
    unsubscribeFromUserData?.();
    unsubscribeFromUserData = user && store.dispatch(watchUserData(user.id));
  }

  async function switchUser(user: AuthUser | null) {
    watchUser(null);
    const previousUser = selectAuthUser(store.getState());
    if (!user || (previousUser && previousUser.id !== user.id)) await endSession(store, services);
    if (user && previousUser?.id !== user.id) await startSession(store, services, user);
    watchUser(user);
  }

  const restoreTimer = setTimeout(
    () => store.dispatch(serverReachabilityChanged(false)),
    AUTH_RESTORE_TIMEOUT_MS,
  );

  // Each switch reads and removes storage, so they run one at a time.
  let lastSwitch = Promise.resolve();
  const unsubscribeFromAuth = services.auth.watchUser((user) => {
    clearTimeout(restoreTimer);
    lastSwitch = lastSwitch.then(() => switchUser(user)).catch(services.crashReporter.record);
  });

  // A failed listener has ended, so clearing the failure means attaching the listeners again.
  let hadListenerFailed = false;
  const unsubscribeFromStore = store.subscribe(() => {
    const hasListenerFailed = selectHasListenerFailed(store.getState());
    const isFailureCleared = hadListenerFailed && !hasListenerFailed;
    hadListenerFailed = hasListenerFailed;
    if (isFailureCleared) watchUser(selectAuthUser(store.getState()));
  });

  return () => {
    clearTimeout(restoreTimer);
    unsubscribeFromAuth();
    unsubscribeFromStore();
    watchUser(null);
  };
}

function watchConnection(store: AppStore, services: Services): Unsubscribe[] {
  return [
    services.watchConnectivity((isConnected) => {
      const hasNetworkReturned = isConnected && !store.getState().connectivity.isConnected;
      store.dispatch(networkChanged(isConnected));
      if (hasNetworkReturned) store.dispatch(retryConnection());
    }),
    // The operating system may have dropped the connection while the app was in the background.
    services.onForeground(() => store.dispatch(retryConnection())),
  ];
}

/** Restores the stored state, then keeps the store in step with Auth, the server and storage. */
export async function startApp(store: AppStore, services: Services): Promise<Unsubscribe> {
  const connectionUnsubscribes = watchConnection(store, services);
  await restoreStoredState(store, services);
  const unsubscribes = [
    ...connectionUnsubscribes,
    startPersistence(store, services),
    watchSession(store, services),
  ];
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    store.dispatch(liveQueryApi.util.resetApiState());
  };
}
