import { randomUUID } from 'node:crypto';

import type {
  BusinessStatus,
  CallableName,
  CallableRequest,
  CallableResult,
  DeviceToken,
  Product,
  User,
} from '@petik/domain';
import {
  buildAddress,
  buildBusinessProfile,
  buildCategory,
  buildProduct,
  buildServiceArea,
  buildShopSettings,
  buildSupplier,
  buildUser,
  TEST_NOW_MS,
} from '@petik/domain/testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { createDatabase } from '../../src/core/database';
import type { Dependencies, EmailMessage } from '../../src/core/dependencies';
import { createFunctions } from '../../src/createFunctions';

export const TEST_PAYMENT_CALLBACK_KEY = 'test-payment-callback-key';

export interface TestCaller {
  uid: string;
  token: Record<string, unknown>;
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/**
 * Runs the real functions in this process against the emulators, in a project of the test's own, with a
 * settable clock. The project holds shop settings, a category, a supplier and the service area 47500.
 */
export async function createTestBackend(overrides: Partial<Dependencies> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  onTestFinished(() => deleteApp(app));

  const database = createDatabase(getFirestore(app));
  const clock = { nowMs: TEST_NOW_MS };
  const sentEmails: EmailMessage[] = [];
  const sentPushes: { token: DeviceToken; title: string; body: string; data?: { orderId: string } }[] = [];
  const dependencies: Dependencies = {
    database,
    auth: getAuth(app),
    emailSender: { send: async (message) => void sentEmails.push(message) },
    pushSender: {
      send: async (token, title, body, data) => void sentPushes.push({ token, title, body, data }),
    },
    getNowMs: () => clock.nowMs,
    getSignInCodeKey: () => 'test-sign-in-code-key',
    getPaymentCallbackKey: () => TEST_PAYMENT_CALLBACK_KEY,
    secretBindings: { signIn: [], payment: [], push: [] },
    ...overrides,
  };
  const { functions, jobs } = createFunctions(dependencies);

  await database.firestore
    .batch()
    .set(database.shopSettings, buildShopSettings())
    .set(database.categories.doc('leafy'), buildCategory())
    .set(database.suppliers.doc('test-farm'), buildSupplier())
    .set(database.serviceAreas.doc('47500'), buildServiceArea())
    .commit();

  /** Calls a function as `caller`, or signed out for null. */
  function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    caller: TestCaller | null,
  ) {
    const callable = functions[name] as { run(request: unknown): unknown };
    return callable.run({ data: request, auth: caller ?? undefined }) as Promise<CallableResult<Name>>;
  }

  /** Creates a profile with the address `0`, and a business profile when `businessStatus` is given. */
  async function addUser(
    fields: Partial<User> & { businessStatus?: BusinessStatus } = {},
  ): Promise<TestCaller> {
    const { businessStatus, ...userFields } = fields;
    const user = buildUser({
      id: randomUUID(),
      role: businessStatus ? 'business' : 'consumer',
      ...userFields,
    });
    const batch = database.firestore.batch();
    batch.set(database.users.doc(user.id), user);
    batch.set(database.getAddresses(user.id).doc('0'), buildAddress({ userId: user.id }));
    if (businessStatus) {
      const businessProfile = buildBusinessProfile({ userId: user.id, status: businessStatus });
      batch.set(database.businessProfiles.doc(user.id), businessProfile);
    }
    await batch.commit();
    const token = { role: user.role, email_verified: true, auth_time: Math.floor(clock.nowMs / 1000) };
    return { uid: user.id, token };
  }

  async function addProduct(fields: Partial<Product> = {}): Promise<Product> {
    const product = buildProduct(fields);
    await database.products.doc(product.id).set(product);
    return product;
  }

  async function getProduct(productId = 'bayam') {
    return (await database.products.doc(productId).get()).data();
  }

  return {
    projectId,
    dependencies,
    database,
    functions,
    jobs,
    clock,
    sentEmails,
    sentPushes,
    callFunction,
    addUser,
    addProduct,
    getProduct,
  };
}
