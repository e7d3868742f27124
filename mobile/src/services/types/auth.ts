import type { Unsubscribe } from './device';

export type AuthUser = { id: string; email: string | null; isEmailVerified: boolean };

export type AuthErrorCode = 'invalidCredentials' | 'tooManyAttempts' | 'userDisabled' | 'unauthenticated';

export type AuthResult = { kind: 'ok' } | { kind: 'networkError' } | { kind: AuthErrorCode };

export type AuthService = {
  /** Calls `listener` once the stored sign-in has been restored, then on every sign-in and sign-out. */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<AuthResult>;
  signInWithCustomToken(customToken: string): Promise<AuthResult>;
  /** Returns the `role` claim of the current ID token, or null when there is none. */
  getRoleClaim(): Promise<string | null>;
  /** Fetches a new ID token. A deleted or revoked user is signed out, which `watchUser` reports. */
  refreshToken(): Promise<AuthResult>;
  signOut(): Promise<void>;
};
