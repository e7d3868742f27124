import {
  BUSINESS_DECISIONS_BY_STATUS,
  BUSINESS_STATUS_BY_DECISION,
  type OperationResult,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { sendPushToUser } from '../push/sendPushToUser';
import { buildBusinessDecisionPush } from './businessDecisionPush';

type ReviewOutcome = OperationResult<'reviewBusiness'> | { kind: 'alreadyDecided' };

export async function reviewBusiness({
  request,
  dependencies,
}: OperationContext<'reviewBusiness'>): Promise<OperationResult<'reviewBusiness'>> {
  const { database, getNowMs } = dependencies;
  const { userId, appliedAt, decision } = request;
  const status = BUSINESS_STATUS_BY_DECISION[decision];
  const rejectionReason = request.decision === 'approve' ? null : request.reason;

  const outcome = await database.firestore.runTransaction<ReviewOutcome>(async (transaction) => {
    const profileRef = database.businessProfiles.doc(userId);
    const profile = (await transaction.get(profileRef)).data();
    if (!profile) return { kind: 'businessNotFound' };
    if (profile.appliedAt !== appliedAt) return { kind: 'applicationChanged' };
    if (profile.status === status) return { kind: 'alreadyDecided' };
    if (!BUSINESS_DECISIONS_BY_STATUS[profile.status].includes(decision))
      return { kind: 'applicationChanged' };

    transaction.update(profileRef, { status, rejectionReason, reviewedAt: getNowMs() });
    return { kind: 'ok' };
  });

  if (outcome.kind === 'alreadyDecided') return { kind: 'ok' };
  if (outcome.kind === 'ok') {
    await sendPushToUser(dependencies, {
      userId,
      getText: (locale) => buildBusinessDecisionPush(decision, rejectionReason, locale),
    });
  }
  return outcome;
}
