import { HOUR_MS, type OperationResult } from '@petik/domain';
import * as logger from 'firebase-functions/logger';

import type { OperationContext } from '../core/createCallable';
import { consumeRateLimit } from '../core/rateLimit';

export const MAX_CRASH_REPORTS_PER_HOUR = 20;

/** Signed-out callers share one allowance, because they have no identity to count by. */
export async function reportCrash({
  request,
  caller,
  dependencies,
}: OperationContext<'reportCrash'>): Promise<OperationResult<'reportCrash'>> {
  const isAllowed = await consumeRateLimit(dependencies, {
    key: `crash-${caller?.uid ?? 'signed-out'}`,
    maxCount: MAX_CRASH_REPORTS_PER_HOUR,
    windowMs: HOUR_MS,
  });
  if (!isAllowed) return { kind: 'rateLimited' };

  logger.write({ severity: 'ERROR', message: 'App crash', crash: request });
  return { kind: 'ok' };
}
