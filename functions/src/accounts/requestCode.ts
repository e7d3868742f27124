import { randomInt } from 'node:crypto';

import {
  type CodeSendRefusal,
  findCodeSendRefusal,
  HOUR_MS,
  listSendTimesInLastHour,
  type OperationResult,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@petik/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { OperationContext } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { calculateCodeHash, getSignInCodeRef } from './signInCodeStore';
import { buildSignInEmail } from './signInEmail';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Counts a send at `nowMs` against the limits, or returns the limit that refuses it. */
function reserveSend(
  dependencies: Dependencies,
  email: string,
  nowMs: number,
): Promise<CodeSendRefusal | null> {
  const codeRef = getSignInCodeRef(dependencies, email);
  return dependencies.database.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(codeRef)).data();
    const sendTimesMs = listSendTimesInLastHour(record?.sendTimesMs ?? [], nowMs);
    const refusal = findCodeSendRefusal(sendTimesMs, nowMs);
    if (refusal) return refusal;

    transaction.set(codeRef, {
      activeCode: record?.activeCode ?? null,
      sendTimesMs: [...sendTimesMs, nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + HOUR_MS),
    });
    return null;
  });
}

/**
 * Never reads Auth, so the result cannot reveal whether an account exists. The code becomes active only after
 * SMTP accepts it: a failed send keeps the previous code, uses none of the limits and grants no new attempts.
 */
export async function requestCode({
  request: { email, locale },
  dependencies,
}: OperationContext<'requestCode'>): Promise<OperationResult<'requestCode'>> {
  const nowMs = dependencies.getNowMs();
  const refusal = await reserveSend(dependencies, email, nowMs);
  if (refusal) return refusal;

  const codeRef = getSignInCodeRef(dependencies, email);
  const code = generateCode();
  try {
    await dependencies.emailSender.send(buildSignInEmail({ email, code, locale }));
  } catch (error) {
    logger.error('Sending the sign-in email failed', error);
    await codeRef.update({ sendTimesMs: FieldValue.arrayRemove(nowMs) });
    return { kind: 'emailFailed' };
  }

  await codeRef.update({
    activeCode: {
      hash: calculateCodeHash(dependencies, email, code),
      validUntil: nowMs + SIGN_IN_CODE_LIFETIME_MS,
      attemptCount: 0,
    },
  });
  return { kind: 'ok' };
}
