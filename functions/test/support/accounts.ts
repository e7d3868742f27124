import type { TestBackend, TestCaller } from './testBackend';

export const TEST_EMAIL = 'buyer@example.com';

export function requestCode(backend: TestBackend, email = TEST_EMAIL) {
  return backend.callFunction('requestCode', { email, locale: 'en' }, null);
}

/** Requests a code and reads it from the email. */
export async function receiveCode(backend: TestBackend, email = TEST_EMAIL): Promise<string> {
  const result = await requestCode(backend, email);
  const code = backend.sentEmails.at(-1)?.text.match(/\d{6}/)?.[0];
  if (result.kind !== 'ok' || !code) throw new Error(`requestCode returned "${result.kind}" for "${email}"`);
  return code;
}

export function verifyCode(backend: TestBackend, code: string, email = TEST_EMAIL) {
  return backend.callFunction('verifyCode', { email, code, newPassword: null }, null);
}

/** Creates the Auth user of a verified email, without a profile unless `uid` has one. */
export async function addAuthUser(backend: TestBackend, uid?: string): Promise<TestCaller> {
  const authUser = await backend.dependencies.auth.createUser({
    uid,
    email: TEST_EMAIL,
    emailVerified: true,
  });
  return { uid: authUser.uid, token: { email_verified: true } };
}

/** Returns the role as stored in the profile and in the Auth claim. */
export async function getRoles({ database, dependencies }: TestBackend, uid: string) {
  return {
    stored: (await database.users.doc(uid).get()).data()?.role,
    claim: (await dependencies.auth.getUser(uid)).customClaims?.role as unknown,
  };
}
