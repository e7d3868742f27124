/** Addresses and credentials of the local stack. The emulator ports repeat those in firebase.dev.json. */

import { FUNCTIONS_REGION } from '@petik/domain';

export const PROJECT_ID = 'demo-petik';
export const PAYMENT_CALLBACK_KEY = 'development-payment-callback-key';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  developmentServer: 4300,
  smtp: 2525,
  app: 8081,
} as const;

/** The emulators accept any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getDevelopmentServerUrl(host: string): string {
  return `http://${host}:${PORTS.developmentServer}`;
}

export const APP_URL = `http://localhost:${PORTS.app}`;

export const PAYMENT_PAGE_PATH = '/pay';
