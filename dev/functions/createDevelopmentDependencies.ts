import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '../../functions/src/core/database';
import type { Dependencies, PushSender } from '../../functions/src/core/dependencies';
import { createSmtpEmailSender } from '../../functions/src/core/smtpEmailSender';
import type { PushRequest } from '../server/messages';
import { LOOPBACK_HOST, PAYMENT_CALLBACK_KEY, PORTS, PROJECT_ID, getDevelopmentServerUrl } from '../settings';

/** Records each push on the development server, where the app's push fake collects it. */
const fakePushSender: PushSender = {
  async send({ token }, title, body, data) {
    const pushRequest: PushRequest = { token, title, body, orderId: data?.orderId ?? null };
    const response = await fetch(`${getDevelopmentServerUrl(LOOPBACK_HOST)}/api/pushes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(pushRequest),
    });
    if (!response.ok)
      throw new Error(`The development server answered a push with status ${response.status}`);
  },
};

/** The emulator host variables must be set; the Functions emulator sets them for its workers. */
export function createDevelopmentDependencies(): Dependencies {
  const app = initializeApp({ projectId: PROJECT_ID }, 'development');
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    emailSender: createSmtpEmailSender(() => ({
      url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      fromAddress: 'Petik <no-reply@example.com>',
    })),
    pushSender: fakePushSender,
    getNowMs: Date.now,
    getSignInCodeKey: () => 'development-sign-in-code-key',
    getPaymentCallbackKey: () => PAYMENT_CALLBACK_KEY,
    secretBindings: { signIn: [], payment: [], push: [] },
  };
}
