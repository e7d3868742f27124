import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { setRoleClaim } from './authUsers';

/** Copies the caller's stored role to the claim, after a role change was interrupted between its two writes. */
export async function syncRoleClaim({
  caller: { uid },
  dependencies: { auth, database },
}: OperationContext<'syncRoleClaim'>): Promise<OperationResult<'syncRoleClaim'>> {
  const user = (await database.users.doc(uid).get()).data();
  if (!user) return { kind: 'profileNotFound' };

  await setRoleClaim(auth, uid, user.role);
  return { kind: 'ok' };
}
