import type { DeviceToken } from '@petik/domain';
import type { Auth } from 'firebase-admin/auth';
import type { GlobalOptions } from 'firebase-functions/v2/options';

import type { Database } from './database';

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

export interface PushSender {
  send(token: DeviceToken, title: string, body: string, data?: { orderId: string }): Promise<void>;
}

/** Everything that an entry point supplies to the functions. */
export interface Dependencies {
  database: Database;
  auth: Auth;
  emailSender: EmailSender;
  pushSender: PushSender;
  getNowMs: () => number;
  /** Secret values are readable only while a function runs, hence the getters. */
  getSignInCodeKey: () => string;
  getPaymentCallbackKey: () => string;
  /** The `secrets` option for functions that send or check codes, check callbacks, or send pushes. */
  secretBindings: Record<'signIn' | 'payment' | 'push', NonNullable<GlobalOptions['secrets']>>;
}
