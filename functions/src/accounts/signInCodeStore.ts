import { createHmac } from 'node:crypto';

import type { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../core/database';
import type { Dependencies } from '../core/dependencies';

/** `signInCodes/{keyed hash of the email}`. Holds neither the email nor the code. */
export interface SignInCodeRecord {
  /** Null before the first code is delivered and after a code is used. */
  activeCode: { hash: string; validUntil: number; attemptCount: number } | null;
  sendTimesMs: number[];
  /** The end of the hourly send limit, and the field of the collection's TTL policy. */
  expiresAt: Timestamp;
}

function calculateKeyedHash({ getSignInCodeKey }: Dependencies, text: string): string {
  return createHmac('sha256', getSignInCodeKey()).update(text).digest('hex');
}

export function calculateCodeHash(dependencies: Dependencies, email: string, code: string): string {
  return calculateKeyedHash(dependencies, `code:${email}:${code}`);
}

export function getSignInCodeRef(dependencies: Dependencies, email: string) {
  const signInCodes = getCollection<SignInCodeRecord>(dependencies.database.firestore, 'signInCodes');
  return signInCodes.doc(calculateKeyedHash(dependencies, `email:${email}`));
}
