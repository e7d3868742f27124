import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import type { AuthResult, AuthService } from '../types';

const RESULT_KIND_BY_ERROR_CODE: Record<string, AuthResult['kind']> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-custom-token': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'userDisabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/network-request-failed': 'networkError',
  'auth/timeout': 'networkError',
};

async function runAuthRequest(request: () => Promise<unknown>): Promise<AuthResult> {
  try {
    await request();
    return { kind: 'ok' };
  } catch (error) {
    const kind = error instanceof FirebaseError ? RESULT_KIND_BY_ERROR_CODE[error.code] : undefined;
    if (!kind) throw error;
    return { kind };
  }
}

export function createAuthService(auth: Auth): AuthService {
  return {
    watchUser: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email, isEmailVerified: user.emailVerified }),
      ),
    signInWithPassword: (email, password) =>
      runAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithCustomToken: (customToken) => runAuthRequest(() => signInWithCustomToken(auth, customToken)),
    async getRoleClaim() {
      const role = (await auth.currentUser?.getIdTokenResult())?.claims.role;
      return typeof role === 'string' ? role : null;
    },
    async refreshToken() {
      const user = auth.currentUser;
      return user ? runAuthRequest(() => user.getIdToken(true)) : { kind: 'unauthenticated' };
    },
    signOut: () => signOut(auth),
  };
}
