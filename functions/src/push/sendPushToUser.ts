import type { Locale } from '@petik/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';

export interface PushText {
  title: string;
  body: string;
}

export interface UserPush {
  userId: string;
  getText: (locale: Locale) => PushText;
  /** The order that tapping the push opens. */
  orderId?: string;
}

function logPushFailure(error: unknown): void {
  logger.warn('Push not sent', { error: String(error) });
}

/**
 * Sends to each of the user's devices in the user's language, unless `pushEnabled` is off. Never throws.
 * The calling function needs the option `secrets: dependencies.secretBindings.push`.
 */
export async function sendPushToUser({ database, pushSender }: Dependencies, push: UserPush): Promise<void> {
  try {
    const [userSnapshot, tokenSnapshots] = await Promise.all([
      database.users.doc(push.userId).get(),
      database.deviceTokens.where('userId', '==', push.userId).get(),
    ]);
    const user = userSnapshot.data();
    if (!user?.pushEnabled) return;

    const { title, body } = push.getText(user.locale);
    const data = push.orderId === undefined ? undefined : { orderId: push.orderId };
    await Promise.all(
      tokenSnapshots.docs.map((snapshot) =>
        pushSender.send(snapshot.data(), title, body, data).catch(logPushFailure),
      ),
    );
  } catch (error) {
    logPushFailure(error);
  }
}

/** Sends to every staff member, as `sendPushToUser` does. Never throws. */
export async function sendPushToStaff(
  dependencies: Dependencies,
  push: Omit<UserPush, 'userId'>,
): Promise<void> {
  try {
    const staffSnapshots = await dependencies.database.users.where('role', '==', 'staff').select().get();
    await Promise.all(
      staffSnapshots.docs.map(({ id }) => sendPushToUser(dependencies, { ...push, userId: id })),
    );
  } catch (error) {
    logPushFailure(error);
  }
}
