import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from './database';
import type { Dependencies } from './dependencies';

interface RateLimitWindow {
  count: number;
  /** The end of the window, and the field of the collection's TTL policy. */
  expiresAt: Timestamp;
}

/** Counts one use of `key` in a fixed window. Returns false, without counting, once `maxCount` is reached. */
export function consumeRateLimit(
  { database, getNowMs }: Dependencies,
  { key, maxCount, windowMs }: { key: string; maxCount: number; windowMs: number },
): Promise<boolean> {
  const windowRef = getCollection<RateLimitWindow>(database.firestore, 'rateLimits').doc(key);

  return database.firestore.runTransaction(async (transaction) => {
    const nowMs = getNowMs();
    const storedWindow = (await transaction.get(windowRef)).data();
    const currentWindow =
      storedWindow && storedWindow.expiresAt.toMillis() > nowMs
        ? storedWindow
        : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + windowMs) };
    if (currentWindow.count >= maxCount) return false;
    transaction.set(windowRef, { ...currentWindow, count: currentWindow.count + 1 });
    return true;
  });
}
