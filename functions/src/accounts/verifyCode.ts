import { timingSafeEqual } from 'node:crypto';

import { MAX_CODE_ATTEMPT_COUNT, type OperationResult } from '@petik/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';

import type { OperationContext } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { findAuthUser } from './authUsers';
import { calculateCodeHash, getSignInCodeRef } from './signInCodeStore';

type CodeRefusal = Exclude<OperationResult<'verifyCode'>, { kind: 'ok' }>;

/** Uses up the code if it matches, and one attempt if not. The transaction serializes concurrent guesses. */
function consumeCode(dependencies: Dependencies, email: string, code: string): Promise<CodeRefusal | null> {
  const codeRef = getSignInCodeRef(dependencies, email);
  const submittedHash = calculateCodeHash(dependencies, email, code);

  return dependencies.database.firestore.runTransaction<CodeRefusal | null>(async (transaction) => {
    const activeCode = (await transaction.get(codeRef)).data()?.activeCode;
    if (!activeCode || activeCode.validUntil <= dependencies.getNowMs()) return { kind: 'expiredCode' };
    if (activeCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return { kind: 'tooManyAttempts' };

    if (timingSafeEqual(Buffer.from(submittedHash), Buffer.from(activeCode.hash))) {
      transaction.update(codeRef, { activeCode: null });
      return null;
    }

    const attemptCount = activeCode.attemptCount + 1;
    transaction.update(codeRef, { activeCode: { ...activeCode, attemptCount } });
    const remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT - attemptCount;
    return remainingAttemptCount > 0
      ? { kind: 'wrongCode', remainingAttemptCount }
      : { kind: 'tooManyAttempts' };
  });
}

/**
 * Anyone can create an unverified Auth user for any email through the public API. Replacing that user gives
 * the email's owner a new uid, on which the earlier password and sessions have no effect.
 */
async function getOrCreateVerifiedUser(auth: Auth, email: string): Promise<UserRecord> {
  const existingUser = await findAuthUser(auth, { email });
  if (existingUser?.emailVerified) return existingUser;
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return auth.createUser({ email, emailVerified: true });
}

export async function verifyCode({
  request: { email, code, newPassword },
  dependencies,
}: OperationContext<'verifyCode'>): Promise<OperationResult<'verifyCode'>> {
  const refusal = await consumeCode(dependencies, email, code);
  if (refusal) return refusal;

  const { auth } = dependencies;
  const authUser = await getOrCreateVerifiedUser(auth, email);
  if (authUser.disabled) return { kind: 'accountDisabled' };
  if (newPassword !== null) await auth.updateUser(authUser.uid, { password: newPassword });
  return { kind: 'ok', customToken: await auth.createCustomToken(authUser.uid) };
}
