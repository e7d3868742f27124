import { buildOrder, buildProduct } from '@petik/domain/testing';
import { expect, it } from 'vitest';
import { checkIsAllowed, setUpRulesTests } from './setUpRulesTests';

const connectAs = setUpRulesTests({
  'products/visible': buildProduct({ isVisible: true }),
  'products/hidden': buildProduct({ isVisible: false }),
  'orders/own': buildOrder({ userId: 'owner' }),
  'orders/other': buildOrder({ userId: 'otherBuyer' }),
});

it('lets a buyer list the visible products', async () => {
  const snapshot = await connectAs('owner').collection('products').where('isVisible', '==', true).get();

  expect(snapshot.docs.map(({ id }) => id)).toEqual(['visible']);
});

it('lets a buyer list their own orders', async () => {
  const snapshot = await connectAs('owner').collection('orders').where('userId', '==', 'owner').get();

  expect(snapshot.docs.map(({ id }) => id)).toEqual(['own']);
});

it("denies a buyer the list of another buyer's orders", async () => {
  const request = connectAs('owner').collection('orders').where('userId', '==', 'otherBuyer').get();

  expect(await checkIsAllowed(request)).toBe(false);
});

it("denies a buyer a query across all businesses' contract prices", async () => {
  expect(await checkIsAllowed(connectAs('owner').collectionGroup('contractPrices').get())).toBe(false);
});

it.each(['products', 'orders', 'users', 'businessProfiles', 'suppliers', 'priceSheetPublications'])(
  'lets only current staff list all %s',
  async (collectionId) => {
    expect(await checkIsAllowed(connectAs('staff').collection(collectionId).get())).toBe(true);
    expect(await checkIsAllowed(connectAs('revokedStaff').collection(collectionId).get())).toBe(false);
    expect(await checkIsAllowed(connectAs('owner').collection(collectionId).get())).toBe(false);
  },
);

it('lets a new user see that their profile does not exist yet', async () => {
  const snapshot = await connectAs('userWithoutProfile').doc('users/userWithoutProfile').get();

  expect(snapshot.exists).toBe(false);
});

it('lets only the owner list their monthly spending', async () => {
  const listSummaries = (callerName: Parameters<typeof connectAs>[0]) =>
    connectAs(callerName).collection('users/owner/monthlySpending').where('hasOrders', '==', true).get();

  expect(await checkIsAllowed(listSummaries('owner'))).toBe(true);
  expect(await checkIsAllowed(listSummaries('otherBuyer'))).toBe(false);
  expect(await checkIsAllowed(listSummaries('staff'))).toBe(false);
});
