import type { Role } from '@petik/domain';
import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

export async function findAuthUser(auth: Auth, identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/**
 * Auth and Firestore cannot change atomically. Call this before `users/{uid}.role` commits, so that an app
 * which sees the new role and refreshes its token receives the new claim. `syncRoleClaim` repairs a mismatch.
 */
export function setRoleClaim(auth: Auth, uid: string, role: Role): Promise<void> {
  return auth.setCustomUserClaims(uid, { role });
}
