import { selectIsOffline } from '../connectivitySlice';
import type { AppThunk } from '../createStore';
import { deviceTokenValue } from '../deviceToken';

const TOKEN_REMOVAL_TIMEOUT_MS = 5000;

/** Signs out, offline too. The end of the session then removes the user's state and stored data. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { auth, push, callFunction }) => {
    const token = deviceTokenValue.select(getState());
    if (token) {
      // Either removal is enough to stop the pushes, so neither one's failure or delay prevents signing out.
      const removals = Promise.allSettled([
        selectIsOffline(getState()) ? null : callFunction('unregisterDeviceToken', { token }),
        push.unregister(),
      ]);
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS);
        void removals.then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    }
    await auth.signOut();
  };
