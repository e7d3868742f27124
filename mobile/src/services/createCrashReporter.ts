import { MAX_CRASH_TEXT_LENGTH } from '@petik/domain';

import type { CallFunction, CrashReporter } from './types';

/** Keeps a repeating error from flooding the server. */
const MAX_REPORT_COUNT_PER_LAUNCH = 10;

/** Writes errors to the Functions log, through the `reportCrash` callable. */
export function createCrashReporter(callFunction: CallFunction): CrashReporter {
  let reportCount = 0;
  return {
    record(error) {
      reportCount += 1;
      if (reportCount > MAX_REPORT_COUNT_PER_LAUNCH) return;
      const stack = error instanceof Error ? (error.stack ?? '') : '';
      void callFunction('reportCrash', {
        message: String(error).slice(0, MAX_CRASH_TEXT_LENGTH),
        stack: stack.slice(0, MAX_CRASH_TEXT_LENGTH),
      });
    },
  };
}
