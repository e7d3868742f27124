import { userSchema, type Role, type User } from '@petik/domain';

import type { Unsubscribe } from '../../services/types';
import { listenerFailureCleared } from '../catalogSlice';
import { synchronizeClock } from '../clockSlice';
import { serverReachabilityChanged } from '../connectivitySlice';
import type { AppThunk } from '../createStore';
import { selectLocale } from '../preferencesSlice';
import { updateProfile } from '../profileThunks';
import { profileReceived, selectProfile } from '../sessionSlice';
import { createObserver } from './createObserver';
import { watchBuyerData } from './watchBuyerData';
import { watchCatalog } from './watchCatalog';

/** A listener is stale for a moment on every reconnection, which must not show as being offline. */
export const UNREACHABLE_DELAY_MS = 3000;

/** The rules and the callables refuse an ID token whose role claim differs from the profile's role. */
const refreshRoleClaim =
  (role: Role): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { auth, callFunction }) => {
    if ((await auth.getRoleClaim()) === role) return;
    await auth.refreshToken();
    if ((await auth.getRoleClaim()) === role) return;

    // The claim and the profile are separate writes, and a role change may have stopped between them.
    await callFunction('syncRoleClaim', {});
    await auth.refreshToken();
  };

/** Pushes use the profile's locale, which differs after a sign-in on a new phone or a change made offline. */
const uploadLocale = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const locale = selectLocale(getState());
  if (locale && locale !== selectProfile(getState())?.locale) await dispatch(updateProfile({ locale }));
};

/** Watches the profile, and all that its role can read. The profile listener also measures reachability. */
export const watchUserData =
  (userId: string): AppThunk<Unsubscribe> =>
  (dispatch, getState, { auth, database, crashReporter }) => {
    let watchedRole: Role | null = null;
    let roleUnsubscribes: Unsubscribe[] = [];
    let unreachableTimer: ReturnType<typeof setTimeout> | undefined;

    function stopRoleListeners() {
      watchedRole = null;
      for (const unsubscribe of roleUnsubscribes.splice(0)) unsubscribe();
    }

    async function startRoleListeners(role: Role) {
      // A consumer who becomes a business reads the same data, so those listeners stay attached.
      if (role === 'staff' || watchedRole === 'staff') stopRoleListeners();
      watchedRole = role;
      await dispatch(refreshRoleClaim(role)).catch(crashReporter.record);
      if (watchedRole !== role || roleUnsubscribes.length > 0) return;
      dispatch(uploadLocale()).catch(crashReporter.record);
      const isStaff = role === 'staff';
      roleUnsubscribes = [
        ...dispatch(watchCatalog(isStaff)),
        ...(isStaff ? [] : dispatch(watchBuyerData(userId))),
      ];
    }

    const receiveProfile =
      (profile: User | null): AppThunk =>
      () => {
        clearTimeout(unreachableTimer);
        dispatch(serverReachabilityChanged(true));

        const isAccountDeleted = !profile && selectProfile(getState()) !== null;
        if (isAccountDeleted) return void auth.signOut();

        dispatch(profileReceived(profile));
        void dispatch(synchronizeClock());
        if (!profile || profile.role === watchedRole) return;

        const hasRoleChanged = watchedRole !== null;
        void startRoleListeners(profile.role);
        // The rules may have refused the previous role's listeners before the new profile arrived.
        if (hasRoleChanged) dispatch(listenerFailureCleared());
      };

    const unsubscribeFromProfile = database.watchDocument(
      { path: `users/${userId}`, schema: userSchema },
      {
        ...createObserver(dispatch, receiveProfile),
        onStale() {
          clearTimeout(unreachableTimer);
          unreachableTimer = setTimeout(
            () => dispatch(serverReachabilityChanged(false)),
            UNREACHABLE_DELAY_MS,
          );
        },
      },
    );

    return () => {
      clearTimeout(unreachableTimer);
      unsubscribeFromProfile();
      stopRoleListeners();
    };
  };
