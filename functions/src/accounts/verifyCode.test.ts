import { MINUTE_MS } from '@petik/domain';
import { describe, expect, it } from 'vitest';

import { addAuthUser, receiveCode, TEST_EMAIL, verifyCode } from '../../test/support/accounts';
import { createTestBackend, type TestBackend } from '../../test/support/testBackend';

function getWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function getAuthUser(backend: TestBackend) {
  return backend.dependencies.auth.getUserByEmail(TEST_EMAIL);
}

function getTokenUid(result: Awaited<ReturnType<typeof verifyCode>>): unknown {
  if (result.kind !== 'ok') throw new Error(`verifyCode returned "${result.kind}"`);
  const [, payload = ''] = result.customToken.split('.');
  return (JSON.parse(Buffer.from(payload, 'base64url').toString()) as { uid: unknown }).uid;
}

describe('verifyCode', () => {
  it('creates a verified user for a new email and returns its token', async () => {
    const backend = await createTestBackend();

    const result = await verifyCode(backend, await receiveCode(backend));

    expect(await getAuthUser(backend)).toMatchObject({ uid: getTokenUid(result), emailVerified: true });
  });

  it('signs a returning user in to the same account, whatever the letter case and spaces', async () => {
    const backend = await createTestBackend();
    const { uid } = await addAuthUser(backend);

    const code = await receiveCode(backend, ' Buyer@Example.com ');

    expect(getTokenUid(await verifyCode(backend, code, 'BUYER @example.com'))).toBe(uid);
  });

  it.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'expiredCode'],
  ])('answers a code that is %i ms old with %s', async (ageMs, kind) => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);

    backend.clock.nowMs += ageMs;

    expect(await verifyCode(backend, code)).toMatchObject({ kind });
  });

  it('refuses a code that was already used', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);
    await verifyCode(backend, code);

    expect(await verifyCode(backend, code)).toEqual({ kind: 'expiredCode' });
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);

    const results = await Promise.all([verifyCode(backend, code), verifyCode(backend, code)]);

    expect(results.map(({ kind }) => kind).sort()).toEqual(['expiredCode', 'ok']);
  });

  it('refuses the code of another email', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend, 'other@example.com');

    expect(await verifyCode(backend, code)).toEqual({ kind: 'expiredCode' });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      expect(await verifyCode(backend, getWrongCode(code))).toEqual({
        kind: 'wrongCode',
        remainingAttemptCount,
      });
    }

    expect(await verifyCode(backend, code)).toMatchObject({ kind: 'ok' });
  });

  it('checks only 5 of 20 concurrent guesses, then refuses the right code', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);

    const results = await Promise.all(
      Array.from({ length: 20 }, (_, index) => verifyCode(backend, getWrongCode(code, index + 1))),
    );

    expect(results.filter(({ kind }) => kind === 'wrongCode')).toHaveLength(4);
    expect(results.filter(({ kind }) => kind === 'tooManyAttempts')).toHaveLength(16);
    expect(await verifyCode(backend, code)).toEqual({ kind: 'tooManyAttempts' });
  });

  it('accepts a new code after the attempts of the previous one ran out', async () => {
    const backend = await createTestBackend();
    const firstCode = await receiveCode(backend);
    for (let attemptCount = 0; attemptCount < 5; attemptCount++)
      await verifyCode(backend, getWrongCode(firstCode));
    backend.clock.nowMs += MINUTE_MS;

    expect(await verifyCode(backend, await receiveCode(backend))).toMatchObject({ kind: 'ok' });
  });

  it('replaces an unverified user that claimed the email in advance', async () => {
    const backend = await createTestBackend();
    const { auth } = backend.dependencies;
    const earlierUser = await auth.createUser({ email: TEST_EMAIL, password: 'earlier-password' });

    const result = await verifyCode(backend, await receiveCode(backend));

    expect(getTokenUid(result)).not.toBe(earlierUser.uid);
    expect((await getAuthUser(backend)).passwordHash).toBeUndefined();
    await expect(auth.getUser(earlierUser.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('sets newPassword only with the right code', async () => {
    const backend = await createTestBackend();
    await addAuthUser(backend);
    const code = await receiveCode(backend);
    const request = { email: TEST_EMAIL, newPassword: 'new-password' };

    await backend.callFunction('verifyCode', { ...request, code: getWrongCode(code) }, null);
    expect((await getAuthUser(backend)).passwordHash).toBeUndefined();
    await backend.callFunction('verifyCode', { ...request, code }, null);
    expect((await getAuthUser(backend)).passwordHash).toBeDefined();
  });

  it('gives no token to a disabled account', async () => {
    const backend = await createTestBackend();
    const { uid } = await addAuthUser(backend);
    await backend.dependencies.auth.updateUser(uid, { disabled: true });

    expect(await verifyCode(backend, await receiveCode(backend))).toEqual({ kind: 'accountDisabled' });
  });
});
