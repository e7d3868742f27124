import { APP_URL, FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '../../dev/settings';
import type { Login, WindowOptions } from './windowOptions';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${FIREBASE_OPTIONS.apiKey}`;

interface SignInResponse {
  localId: string;
  idToken: string;
  refreshToken: string;
  expiresIn: string;
}

export async function signIn({ email, password }: Login): Promise<SignInResponse> {
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`Sign-in failed for email "${email}": ${await response.text()}`);
  return (await response.json()) as SignInResponse;
}

function serializeAppValue(data: unknown): string {
  return JSON.stringify({ version: 1, data });
}

async function createUserEntries(login: Login, cart: WindowOptions['cart']): Promise<Record<string, string>> {
  const { localId, idToken, refreshToken, expiresIn } = await signIn(login);
  const persistedUser = {
    uid: localId,
    email: login.email,
    emailVerified: true,
    isAnonymous: false,
    providerData: [],
    stsTokenManager: {
      accessToken: idToken,
      refreshToken,
      expirationTime: Date.now() + Number(expiresIn) * 1000,
    },
  };
  return {
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]: JSON.stringify(persistedUser),
    ...(cart && { [`petik:user:${localId}:cart`]: serializeAppValue(cart) }),
  };
}

/** The local storage that a previous launch with these options would have left. */
export async function createStorageState(options: WindowOptions) {
  const { user, cart, locale = 'en', isFirstLaunch, pushPermission, pushToken, storage } = options;
  const entries = {
    ...(!isFirstLaunch && { 'petik:preferences': serializeAppValue({ locale, appearance: 'system' }) }),
    ...(user && (await createUserEntries(user, cart))),
    ...(pushPermission && { 'petik.dev.pushPermission': pushPermission }),
    ...(pushToken && { 'petik.dev.pushToken': pushToken }),
    ...storage,
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
