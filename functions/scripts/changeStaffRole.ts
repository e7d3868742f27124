import type { Role } from '@petik/domain';

import { findAuthUser, setRoleClaim } from '../src/accounts/authUsers';
import type { Dependencies } from '../src/core/dependencies';

/** Returns the new role. Revoking restores the buyer role that the account had. */
export async function changeStaffRole(
  { auth, database }: Pick<Dependencies, 'auth' | 'database'>,
  { action, email }: { action: 'grant' | 'revoke'; email: string },
): Promise<Role> {
  const authUser = await findAuthUser(auth, { email });
  if (!authUser) throw new Error(`No account has email "${email}". Sign up in the app first.`);
  if (action === 'grant' && !authUser.emailVerified) {
    throw new Error(`Email "${email}" is not verified. Sign in to the app with a code first.`);
  }

  const userRef = database.users.doc(authUser.uid);
  if (!(await userRef.get()).exists) {
    throw new Error(`The account with email "${email}" has no profile. Finish sign-up in the app first.`);
  }

  const businessProfileSnapshot = await database.businessProfiles.doc(authUser.uid).get();
  const buyerRole = businessProfileSnapshot.exists ? 'business' : 'consumer';
  const role = action === 'grant' ? 'staff' : buyerRole;
  await setRoleClaim(auth, authUser.uid, role);
  await userRef.update({ role });
  return role;
}
