import {
  buildCategory,
  buildOrder,
  buildOrderLine,
  buildServiceArea,
  buildSupplier,
  TEST_NOW_MS,
} from '@petik/domain/testing';
import type { CollectionReference } from 'firebase-admin/firestore';

import { addAuthUser, receiveCode } from '../support/accounts';
import { createOrderBackend } from '../support/orderFixtures';

export type SampleShop = Awaited<ReturnType<typeof createSampleShop>>;

const ORDER_FIELDS_BY_ID = {
  'to-cancel': {},
  'to-pack': {},
  'to-refuse': {},
  'to-report': { paymentMethod: 'bank_transfer', paymentStatus: 'pending', paymentDueAt: TEST_NOW_MS },
  'to-dismiss': { paymentMethod: 'bank_transfer', paymentReportedAt: TEST_NOW_MS, paymentIssue: 'reported' },
  'to-pay': {},
  'to-refund': { status: 'cancelled', paidSen: 4300, paymentStatus: 'paid', paymentIssue: 'refundDue' },
  packed: { status: 'packed' },
} as const;

async function listDocumentVersions(collections: CollectionReference[]): Promise<string[]> {
  const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const versions = await Promise.all(
    refs.map(async (ref) => [
      `${ref.path} ${(await ref.get()).updateTime?.valueOf()}`,
      ...(await listDocumentVersions(await ref.listCollections())),
    ]),
  );
  return versions.flat();
}

/** A shop in which every sample request succeeds, in any order. */
export async function createSampleShop(...backendArguments: Parameters<typeof createOrderBackend>) {
  const backend = await createOrderBackend(...backendArguments);
  const { database, dependencies, buyer } = backend;
  const [applicant, business, leavingBuyer, newUser, signInCode] = await Promise.all([
    backend.addUser(),
    backend.addUser({ id: 'business', businessStatus: 'pending' }),
    backend.addUser(),
    addAuthUser(backend),
    receiveCode(backend, 'returning@example.com'),
    backend.addProduct({ id: 'corn', reservedQty: 30 }),
  ]);
  await Promise.all([buyer, applicant, leavingBuyer].map(({ uid }) => dependencies.auth.createUser({ uid })));
  await Promise.all([buyer, business, backend.staff].map(({ uid }) => backend.addDeviceToken(uid)));
  await backend.callFunction('registerDeviceToken', { token: 'old-token', platform: 'ios' }, buyer);

  const batch = database.firestore.batch();
  for (const [id, fields] of Object.entries(ORDER_FIELDS_BY_ID)) {
    const lines = [buildOrderLine({ productId: 'corn' })];
    batch.set(database.orders.doc(id), buildOrder({ id, userId: buyer.uid, lines, ...fields }));
  }
  batch.set(database.categories.doc('unused'), buildCategory({ id: 'unused', sortOrder: 1 }));
  batch.set(database.suppliers.doc('other-farm'), buildSupplier({ id: 'other-farm' }));
  batch.set(database.serviceAreas.doc('01000'), buildServiceArea({ postcode: '01000' }));
  await batch.commit();

  /** Returns all that a call can change: documents with their update times, sign-ins, emails and pushes. */
  async function readEffects() {
    return {
      documentVersions: await listDocumentVersions(await database.firestore.listCollections()),
      authUsers: (await dependencies.auth.listUsers()).users.map((user) => user.toJSON()),
      emailCount: backend.sentEmails.length,
      pushCount: backend.sentPushes.length,
    };
  }

  return { ...backend, applicant, business, leavingBuyer, newUser, signInCode, readEffects };
}
