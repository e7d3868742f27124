import { type OperationResult, RECENT_SIGN_IN_MS } from '@petik/domain';

import { findAuthUser } from '../accounts/authUsers';
import type { OperationContext } from '../core/createCallable';
import type { Database } from '../core/database';
import { anonymizePublications } from '../priceSheet/publications';
import { anonymizeBuyerOrders } from './anonymizeBuyerOrders';
import { runOrderTransaction } from './orderTransaction';

/** Deletes everything of the user's except the profile document. */
async function deleteOwnedDocuments(database: Database, userId: string): Promise<void> {
  const { firestore } = database;
  const [subcollections, tokenSnapshots] = await Promise.all([
    database.users.doc(userId).listCollections(),
    database.deviceTokens.where('userId', '==', userId).get(),
  ]);
  await Promise.all([
    ...subcollections.map((collection) => firestore.recursiveDelete(collection)),
    ...tokenSnapshots.docs.map(({ ref }) => ref.delete()),
    firestore.recursiveDelete(database.businessProfiles.doc(userId)),
  ]);
}

/** Returns false, and keeps the profile, if an order was placed since the others were anonymized. */
function deleteProfileWithoutOrders(database: Database, userId: string): Promise<boolean> {
  return runOrderTransaction(database, async (transaction) => {
    const remainingOrders = await transaction.get(database.orders.where('userId', '==', userId).limit(1));
    if (remainingOrders.empty) transaction.delete(database.users.doc(userId));
    return remainingOrders.empty;
  });
}

/** Each step can be repeated, and the profile and sign-in go last, so the user can retry after an interruption. */
export async function deleteAccount({
  caller,
  dependencies,
}: OperationContext<'deleteAccount'>): Promise<OperationResult<'deleteAccount'>> {
  const { database, auth, getNowMs } = dependencies;
  const userId = caller.uid;
  const user = (await database.users.doc(userId).get()).data();
  if (user?.role === 'staff') return { kind: 'staffAccount' };
  const isRecentSignIn = getNowMs() - caller.token.auth_time * 1000 <= RECENT_SIGN_IN_MS;
  if (!isRecentSignIn) return { kind: 'recentSignInRequired' };

  do {
    const blockers = await anonymizeBuyerOrders(dependencies, userId);
    if (blockers.length > 0) return { kind: 'blocked', blockers };
    await deleteOwnedDocuments(database, userId);
  } while (!(await deleteProfileWithoutOrders(database, userId)));
  // Until the profile was gone, the user's devices and the spending trigger could still write.
  await deleteOwnedDocuments(database, userId);

  await anonymizePublications(database, userId);
  if (await findAuthUser(auth, { uid: userId })) await auth.deleteUser(userId);
  return { kind: 'ok' };
}
