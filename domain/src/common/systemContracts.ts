import { z } from 'zod';

import type { CallableContracts } from './contract';

export const MAX_CRASH_TEXT_LENGTH = 8_000;

export const systemContracts = {
  getServerTime: { access: 'public', requestSchema: z.strictObject({}) },
  reportCrash: {
    access: 'public',
    requestSchema: z.strictObject({
      message: z.string().max(MAX_CRASH_TEXT_LENGTH),
      stack: z.string().max(MAX_CRASH_TEXT_LENGTH),
    }),
  },
} as const satisfies CallableContracts;

export interface SystemResults {
  getServerTime: { kind: 'ok'; nowMs: number };
  reportCrash: { kind: 'ok' } | { kind: 'rateLimited' };
}
