import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { setRoleClaim } from './authUsers';
import { buildPendingBusinessProfile } from './pendingBusinessProfile';

/** Files a first application, corrects a pending one, or reapplies after a rejection. */
export function applyForBusiness({
  request,
  caller: { uid },
  dependencies: { auth, database, getNowMs },
}: OperationContext<'applyForBusiness'>): Promise<OperationResult<'applyForBusiness'>> {
  return database.firestore.runTransaction<OperationResult<'applyForBusiness'>>(async (transaction) => {
    const userRef = database.users.doc(uid);
    const profileRef = database.businessProfiles.doc(uid);
    const user = (await transaction.get(userRef)).data();
    // The account may have been deleted or made staff since the caller was authorized.
    if (!user || user.role === 'staff') return { kind: 'forbidden' };
    const profile = (await transaction.get(profileRef)).data();
    if (profile?.status === 'approved') return { kind: 'alreadyApproved' };

    const isRetry =
      profile?.status === 'pending' &&
      profile.companyName === request.companyName &&
      profile.regNo === request.regNo;
    if (isRetry) return { kind: 'ok' };

    if (user.role === 'consumer') await setRoleClaim(auth, uid, 'business');
    transaction.update(userRef, { role: 'business' });
    transaction.set(profileRef, buildPendingBusinessProfile(uid, request, getNowMs()));
    return { kind: 'ok' };
  });
}
