import { describe, expect, it } from 'vitest';

import { addAuthUser, getRoles } from '../../test/support/accounts';
import { createTestBackend } from '../../test/support/testBackend';

describe('syncRoleClaim', () => {
  it('replaces a claim that differs from the stored role', async () => {
    const backend = await createTestBackend();
    const caller = await addAuthUser(backend, (await backend.addUser()).uid);
    await backend.dependencies.auth.setCustomUserClaims(caller.uid, { role: 'staff' });

    await backend.callFunction('syncRoleClaim', {}, caller);

    expect(await getRoles(backend, caller.uid)).toEqual({ stored: 'consumer', claim: 'consumer' });
  });

  it('refuses a caller without a profile', async () => {
    const backend = await createTestBackend();

    const result = await backend.callFunction('syncRoleClaim', {}, await addAuthUser(backend));

    expect(result).toEqual({ kind: 'profileNotFound' });
  });
});
