import { ORDER_STATUSES } from '@petik/domain';
import type { Query } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';

import indexFile from '../firestore.indexes.json';
import { listMissingIndexes } from '../functions/test/support/listMissingIndexes';
import { createTestBackend } from '../functions/test/support/testBackend';
import type { CollectionQuery } from '../mobile/src/services/types';
import { createBusinessesQuery } from '../mobile/src/store/businessQueries';
import { createBuyerOrdersQuery, createOrderByRequestQuery } from '../mobile/src/store/orderQueries';
import {
  createPublicationPagesQuery,
  PUBLICATIONS_QUERY,
} from '../mobile/src/store/priceSheet/publicationQueries';
import { createMonthlySpendingQuery, createMonthOrdersQuery } from '../mobile/src/store/spendingQueries';
import {
  createOverdueOrdersQuery,
  createPaymentRecordsQuery,
  createUpcomingOrdersQuery,
  PAYMENT_QUEUE_QUERY,
} from '../mobile/src/store/staffOrderQueries';
import { suppliersQuery } from '../mobile/src/store/staffShopQueries';

/** Each query of the store's query modules that filters or sorts. */
const APP_QUERIES: CollectionQuery<unknown>[] = [
  createBuyerOrdersQuery('buyer'),
  createBuyerOrdersQuery('buyer', [...ORDER_STATUSES]),
  createOrderByRequestQuery('buyer', 'request'),
  createMonthlySpendingQuery('buyer'),
  createMonthOrdersQuery({ userId: 'buyer', month: '2027-01' }),
  createUpcomingOrdersQuery('2027-01-11'),
  createOverdueOrdersQuery('2027-01-11'),
  PAYMENT_QUEUE_QUERY,
  createPaymentRecordsQuery('order'),
  createBusinessesQuery('pending'),
  PUBLICATIONS_QUERY,
  createPublicationPagesQuery('publication'),
  suppliersQuery,
];

async function listMissingIndexesOf(
  descriptions: Omit<CollectionQuery<unknown>, 'schema'>[],
): Promise<string[]> {
  const { database, projectId } = await createTestBackend();
  for (const { path, filters = [], orderBy = [] } of descriptions) {
    let query: Query = database.firestore.collection(path);
    for (const [field, operator, value] of filters) query = query.where(field, operator, value);
    for (const [field, direction] of orderBy) query = query.orderBy(field, direction);
    await query.get();
  }
  return listMissingIndexes(projectId);
}

it("declares every composite index that the app's queries need", async () => {
  expect(await listMissingIndexesOf(APP_QUERIES)).toEqual([]);
});

it('detects a query without an index', async () => {
  const missingIndexes = await listMissingIndexesOf([
    { path: 'orders', filters: [['tier', '==', 'retail']], orderBy: [['totalSen', 'desc']] },
  ]);

  expect(missingIndexes).toEqual(['orders: tier ASCENDING, totalSen DESCENDING']);
});

it('exempts no field from indexing that the app queries', () => {
  const queriedFields = APP_QUERIES.flatMap(({ path, filters = [], orderBy = [] }) =>
    [...filters, ...orderBy].map(([field]) => `${path.split('/').at(-1)}.${field}`),
  );
  const exemptFields = indexFile.fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );

  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});
