import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { findAuthUser, setRoleClaim } from './authUsers';
import { buildPendingBusinessProfile } from './pendingBusinessProfile';

/** A retry keeps the existing profile and its role, whatever the request holds. */
export async function createProfile({
  request: { name, phone, locale, business },
  caller: { uid },
  dependencies: { auth, database, getNowMs },
}: OperationContext<'createProfile'>): Promise<OperationResult<'createProfile'>> {
  // Reads Auth rather than the ID token, which stays valid for an hour after its account is deleted.
  const authUser = await findAuthUser(auth, { uid });
  if (!authUser?.emailVerified) return { kind: 'emailNotVerified' };

  await database.firestore.runTransaction(async (transaction) => {
    const userRef = database.users.doc(uid);
    const existingUser = (await transaction.get(userRef)).data();
    const role = existingUser?.role ?? (business ? 'business' : 'consumer');
    await setRoleClaim(auth, uid, role);
    if (existingUser) return;

    const nowMs = getNowMs();
    transaction.create(userRef, {
      id: uid,
      authId: uid,
      role,
      name,
      phone,
      locale,
      pushEnabled: true,
      createdAt: nowMs,
    });
    if (business) {
      transaction.set(database.businessProfiles.doc(uid), buildPendingBusinessProfile(uid, business, nowMs));
    }
  });
  return { kind: 'ok' };
}
