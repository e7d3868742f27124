import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { HOUR_MS, MINUTE_MS } from '@petik/domain';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { addAuthUser, receiveCode, requestCode, TEST_EMAIL, verifyCode } from '../../test/support/accounts';
import { createTestBackend } from '../../test/support/testBackend';
import { createSmtpEmailSender } from '../core/smtpEmailSender';

/** Starts a loopback SMTP server that answers 421 while `state.isAvailable` is false. */
async function startSmtpServer() {
  const state = { isAvailable: true, recipients: [] as string[] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(state.isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 })),
    onData(stream, session, callback) {
      state.recipients.push(...session.envelope.rcptTo.map(({ address }) => address));
      stream.on('end', callback).resume();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return { state, emailSender: createSmtpEmailSender(() => ({ url, fromAddress: 'shop@example.com' })) };
}

describe('requestCode', () => {
  it.each([
    ['en', 'is your Petik code'],
    ['zh', '是您的 Petik 验证码'],
    ['ms', 'ialah kod Petik anda'],
  ] as const)('emails a 6-digit code in locale %s', async (locale, subject) => {
    const backend = await createTestBackend();

    await backend.callFunction('requestCode', { email: TEST_EMAIL, locale }, null);

    const code = backend.sentEmails[0]?.text.match(/\d{6}/)?.[0];
    expect(backend.sentEmails).toMatchObject([
      { to: TEST_EMAIL, subject: `${code} ${subject}`, html: expect.stringContaining(`>${code}<`) },
    ]);
  });

  it('stores neither the email nor the code', async () => {
    const backend = await createTestBackend();

    const code = await receiveCode(backend);

    const { docs } = await backend.database.firestore.collection('signInCodes').get();
    const storedText = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    expect(docs).toHaveLength(1);
    expect(storedText).not.toContain('buyer');
    expect(storedText).not.toContain(`"${code}"`);
  });

  it('gives the same result whether or not an account exists', async () => {
    const backend = await createTestBackend();
    await addAuthUser(backend);

    expect(await requestCode(backend, TEST_EMAIL)).toEqual(await requestCode(backend, 'unknown@example.com'));
  });

  it('refuses a resend until 60 seconds have passed', async () => {
    const backend = await createTestBackend();
    await requestCode(backend);

    backend.clock.nowMs += 59_000;
    expect(await requestCode(backend)).toEqual({ kind: 'resendTooSoon', retryAfterMs: 1000 });
    backend.clock.nowMs += 1000;
    expect(await requestCode(backend)).toEqual({ kind: 'ok' });
  });

  it('refuses a sixth code until the first is an hour old', async () => {
    const backend = await createTestBackend();
    const firstSendMs = backend.clock.nowMs;
    for (let sendCount = 0; sendCount < 5; sendCount++) {
      await receiveCode(backend);
      backend.clock.nowMs += MINUTE_MS;
    }

    expect(await requestCode(backend)).toEqual({ kind: 'tooManyCodes', retryAfterMs: 55 * MINUTE_MS });
    backend.clock.nowMs = firstSendMs + HOUR_MS;
    expect(await requestCode(backend)).toEqual({ kind: 'ok' });
  });

  it('sends one email for two concurrent requests', async () => {
    const backend = await createTestBackend();

    await Promise.all([requestCode(backend), requestCode(backend)]);

    expect(backend.sentEmails).toHaveLength(1);
  });

  it('reports an SMTP outage and allows a resend as soon as it ends', async () => {
    const smtp = await startSmtpServer();
    const backend = await createTestBackend({ emailSender: smtp.emailSender });

    smtp.state.isAvailable = false;
    expect(await requestCode(backend)).toEqual({ kind: 'emailFailed' });
    smtp.state.isAvailable = true;
    expect(await requestCode(backend)).toEqual({ kind: 'ok' });
    expect(smtp.state.recipients).toEqual([TEST_EMAIL]);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const backend = await createTestBackend();
    const code = await receiveCode(backend);
    backend.clock.nowMs += MINUTE_MS;
    backend.dependencies.emailSender.send = () => Promise.reject(new Error('SMTP is unavailable'));

    expect(await requestCode(backend)).toEqual({ kind: 'emailFailed' });
    expect(await verifyCode(backend, code)).toMatchObject({ kind: 'ok' });
  });
});
