import type { CallableAccess, Role, User } from '@petik/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';

import type { Database } from './database';

export interface SignedInCaller {
  uid: string;
  token: DecodedIdToken;
}

export interface UserCaller extends SignedInCaller {
  user: User;
}

export interface CallerByAccess {
  public: SignedInCaller | null;
  signedIn: SignedInCaller;
  user: UserCaller;
  buyer: UserCaller;
  staff: UserCaller;
}

const ROLES_BY_ACCESS: Record<'user' | 'buyer' | 'staff', Role[]> = {
  user: ['consumer', 'business', 'staff'],
  buyer: ['consumer', 'business'],
  staff: ['staff'],
};

type Authorization =
  | { kind: 'authorized'; caller: CallerByAccess[CallableAccess] }
  | { kind: 'unauthenticated' }
  | { kind: 'forbidden' };

/** An ID token outlives a revocation by up to an hour, so its role claim must also match `users/{uid}`. */
export async function authorizeCaller(
  database: Database,
  access: CallableAccess,
  caller: SignedInCaller | null,
): Promise<Authorization> {
  if (access === 'public') return { kind: 'authorized', caller };
  if (!caller) return { kind: 'unauthenticated' };
  if (access === 'signedIn') return { kind: 'authorized', caller };

  const user = (await database.users.doc(caller.uid).get()).data();
  if (!user || user.role !== caller.token.role || !ROLES_BY_ACCESS[access].includes(user.role)) {
    return { kind: 'forbidden' };
  }
  return { kind: 'authorized', caller: { ...caller, user } };
}
