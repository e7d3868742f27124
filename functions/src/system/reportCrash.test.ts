import { HOUR_MS } from '@petik/domain';
import { expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';
import { MAX_CRASH_REPORTS_PER_HOUR } from './reportCrash';

const crash = { message: 'Test crash', stack: '' };

async function createBackendAtLimit() {
  const backend = await createTestBackend();
  for (let reportCount = 0; reportCount < MAX_CRASH_REPORTS_PER_HOUR; reportCount++) {
    await backend.callFunction('reportCrash', crash, null);
  }
  return backend;
}

it('refuses a report past the hourly limit', async () => {
  const backend = await createBackendAtLimit();

  expect(await backend.callFunction('reportCrash', crash, null)).toEqual({ kind: 'rateLimited' });
});

it('accepts reports again an hour later', async () => {
  const backend = await createBackendAtLimit();
  backend.clock.nowMs += HOUR_MS;

  expect(await backend.callFunction('reportCrash', crash, null)).toEqual({ kind: 'ok' });
});
