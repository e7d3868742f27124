import { auth, database } from './adminSdk';

/** Deletes the account of `email`, if it has one, with its documents, orders and device tokens. */
export async function deleteUserData(email: string): Promise<void> {
  const { users } = await auth.getUsers([{ email }]);
  for (const { uid } of users) {
    const orders = await database.orders.where('userId', '==', uid).get();
    const deviceTokens = await database.deviceTokens.where('userId', '==', uid).get();
    const references = [
      database.users.doc(uid),
      database.businessProfiles.doc(uid),
      ...[...orders.docs, ...deviceTokens.docs].map(({ ref }) => ref),
    ];
    await Promise.all(references.map((reference) => database.firestore.recursiveDelete(reference)));
    await auth.deleteUser(uid);
  }
}
