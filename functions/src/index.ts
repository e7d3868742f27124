import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createDatabase } from './core/database';
import { createSmtpEmailSender } from './core/smtpEmailSender';
import { createFunctions } from './createFunctions';
import { createRelayPushSender } from './push/relayPushSender';

const smtpUrl = defineSecret('SMTP_URL');
const emailFromAddress = defineString('EMAIL_FROM_ADDRESS');
const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');
const paymentCallbackKey = defineSecret('PAYMENT_CALLBACK_KEY');
const pushRelayUrl = defineString('PUSH_RELAY_URL');
const pushRelayToken = defineSecret('PUSH_RELAY_TOKEN');
const iosBundleId = defineString('IOS_BUNDLE_ID', { default: 'my.petik.app' });

const app = initializeApp();

const { functions } = createFunctions({
  database: createDatabase(getFirestore(app)),
  auth: getAuth(app),
  emailSender: createSmtpEmailSender(() => ({ url: smtpUrl.value(), fromAddress: emailFromAddress.value() })),
  pushSender: createRelayPushSender(() => ({
    url: pushRelayUrl.value(),
    bearerToken: pushRelayToken.value(),
    apnsTopic: iosBundleId.value(),
  })),
  getNowMs: Date.now,
  getSignInCodeKey: () => signInCodeKey.value(),
  getPaymentCallbackKey: () => paymentCallbackKey.value(),
  secretBindings: { signIn: [smtpUrl, signInCodeKey], payment: [paymentCallbackKey], push: [pushRelayToken] },
});

// Firebase deploys each top-level export as a function of that name.
export = functions;
