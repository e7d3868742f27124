import { describe, expect, it } from 'vitest';

import { addAuthUser, getRoles, TEST_EMAIL } from '../test/support/accounts';
import { createTestBackend } from '../test/support/testBackend';
import { changeStaffRole } from './changeStaffRole';

const GRANT = { action: 'grant', email: TEST_EMAIL } as const;

describe('changeStaffRole', () => {
  it('grants the role in both the profile and the claim', async () => {
    const backend = await createTestBackend();
    const { uid } = await addAuthUser(backend, (await backend.addUser()).uid);

    await changeStaffRole(backend.dependencies, GRANT);

    expect(await getRoles(backend, uid)).toEqual({ stored: 'staff', claim: 'staff' });
  });

  it.each([
    [undefined, 'consumer'],
    ['approved', 'business'],
  ] as const)(
    'revokes the role of an account with business status %s to %s',
    async (businessStatus, role) => {
      const backend = await createTestBackend();
      const { uid } = await addAuthUser(
        backend,
        (await backend.addUser({ role: 'staff', businessStatus })).uid,
      );

      await changeStaffRole(backend.dependencies, { action: 'revoke', email: TEST_EMAIL });

      expect(await getRoles(backend, uid)).toEqual({ stored: role, claim: role });
    },
  );

  it('refuses an unknown email', async () => {
    const backend = await createTestBackend();

    await expect(changeStaffRole(backend.dependencies, GRANT)).rejects.toThrow('No account has email');
  });

  it('refuses an unverified email', async () => {
    const backend = await createTestBackend();
    await backend.dependencies.auth.createUser({ uid: (await backend.addUser()).uid, email: TEST_EMAIL });

    await expect(changeStaffRole(backend.dependencies, GRANT)).rejects.toThrow('is not verified');
  });

  it('refuses an account without a profile', async () => {
    const backend = await createTestBackend();
    await addAuthUser(backend);

    await expect(changeStaffRole(backend.dependencies, GRANT)).rejects.toThrow('has no profile');
  });
});
