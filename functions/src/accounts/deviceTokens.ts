import { createHash } from 'node:crypto';

import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import type { Database } from '../core/database';

function getDeviceTokenRef(database: Database, token: string) {
  return database.deviceTokens.doc(createHash('sha256').update(token).digest('hex'));
}

/** A token has one document, so registering it removes it from the device's previous user. */
export async function registerDeviceToken({
  request: { token, platform },
  caller,
  dependencies: { database },
}: OperationContext<'registerDeviceToken'>): Promise<OperationResult<'registerDeviceToken'>> {
  await getDeviceTokenRef(database, token).set({ userId: caller.uid, token, platform });
  return { kind: 'ok' };
}

export async function unregisterDeviceToken({
  request: { token },
  caller,
  dependencies: { database },
}: OperationContext<'unregisterDeviceToken'>): Promise<OperationResult<'unregisterDeviceToken'>> {
  const tokenRef = getDeviceTokenRef(database, token);
  await database.firestore.runTransaction(async (transaction) => {
    const deviceToken = (await transaction.get(tokenRef)).data();
    if (deviceToken?.userId === caller.uid) transaction.delete(tokenRef);
  });
  return { kind: 'ok' };
}
