import {
  buildAddress,
  buildBusinessProfile,
  buildCategory,
  buildOrder,
  buildProduct,
  buildServiceArea,
  buildShopSettings,
  buildSupplier,
  buildUser,
} from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';
import { checkIsAllowed, setUpRulesTests, type ClientName } from './setUpRulesTests';

const CLIENT_NAMES: ClientName[] = [
  'signedOut',
  'owner',
  'otherBuyer',
  'staff',
  'revokedStaff',
  'deletedUser',
];

const NOBODY: ClientName[] = [];
const OWNER: ClientName[] = ['owner'];
const STAFF: ClientName[] = ['staff'];
const OWNER_AND_STAFF: ClientName[] = ['owner', 'staff'];
/** Anyone can sign up, so a deleted user's unexpired token reads no more here than a new user's. */
const SIGNED_IN: ClientName[] = ['owner', 'otherBuyer', 'staff', 'revokedStaff', 'deletedUser'];

interface AccessRow {
  path: string;
  data?: object;
  readers: ClientName[];
  updaters?: ClientName[];
  deleters?: ClientName[];
}

const ACCESS_TABLE: AccessRow[] = [
  {
    path: 'users/owner',
    data: buildUser({ id: 'owner', role: 'business' }),
    readers: OWNER_AND_STAFF,
    updaters: OWNER,
  },
  {
    path: 'users/owner/addresses/0',
    data: buildAddress({ userId: 'owner' }),
    readers: OWNER,
    updaters: OWNER,
    deleters: OWNER,
  },
  {
    path: 'users/owner/favorites/visible',
    data: { productId: 'visible' },
    readers: OWNER,
    updaters: OWNER,
    deleters: OWNER,
  },
  { path: 'users/owner/monthlySpending/2027-01', readers: OWNER },
  {
    path: 'businessProfiles/owner',
    data: buildBusinessProfile({ userId: 'owner' }),
    readers: OWNER_AND_STAFF,
  },
  { path: 'businessProfiles/owner/contractPrices/visible', readers: OWNER_AND_STAFF },
  { path: 'products/visible', data: buildProduct({ isVisible: true }), readers: SIGNED_IN },
  { path: 'products/visible/priceHistory/2027-01-11', readers: SIGNED_IN },
  { path: 'products/visible/editReceipts/request', readers: NOBODY },
  { path: 'products/hidden', data: buildProduct({ isVisible: false }), readers: STAFF },
  { path: 'products/hidden/priceHistory/2027-01-11', readers: STAFF },
  { path: 'categories/leafy', data: buildCategory(), readers: SIGNED_IN },
  { path: 'serviceAreas/47500', data: buildServiceArea(), readers: SIGNED_IN },
  { path: 'settings/shop', data: buildShopSettings(), readers: SIGNED_IN },
  { path: 'suppliers/farm', data: buildSupplier(), readers: STAFF },
  { path: 'priceSheetPublications/morning', readers: STAFF },
  { path: 'priceSheetPublications/morning/pages/0', readers: STAFF },
  { path: 'orders/placed', data: buildOrder({ userId: 'owner' }), readers: OWNER_AND_STAFF },
  { path: 'orders/placed/statusEvents/placed', readers: OWNER_AND_STAFF },
  { path: 'orders/placed/payments/transfer', readers: OWNER_AND_STAFF },
  { path: 'orders/anonymized', data: buildOrder({ userId: null }), readers: STAFF },
  { path: 'orders/anonymized/statusEvents/placed', readers: STAFF },
  { path: 'deviceTokens/hash', readers: NOBODY },
  { path: 'signInCodes/hash', readers: NOBODY },
  { path: 'productImages/hash', readers: NOBODY },
  { path: 'rateLimits/owner', readers: NOBODY },
  { path: 'unknownCollection/owner', readers: NOBODY },
];

const DEFAULT_DATA = { userId: 'owner' };

const connectAs = setUpRulesTests(
  Object.fromEntries(ACCESS_TABLE.map(({ path, data = DEFAULT_DATA }) => [path, data])),
);

async function listAllowedClients(sendRequest: (clientName: ClientName) => Promise<unknown>) {
  const results = await Promise.all(
    CLIENT_NAMES.map((clientName) => checkIsAllowed(sendRequest(clientName))),
  );
  return CLIENT_NAMES.filter((_clientName, index) => results[index]);
}

const formatClients = (clientNames: ClientName[]) => clientNames.join(', ') || 'nobody';

describe.each(ACCESS_TABLE)(
  '$path',
  ({ path, data = DEFAULT_DATA, readers, updaters = NOBODY, deleters = NOBODY }) => {
    it(`is read by ${formatClients(readers)}`, async () => {
      expect(await listAllowedClients((name) => connectAs(name).doc(path).get())).toEqual(readers);
    });

    it(`is overwritten by ${formatClients(updaters)}`, async () => {
      expect(await listAllowedClients((name) => connectAs(name).doc(path).set(data))).toEqual(updaters);
    });

    it(`is deleted by ${formatClients(deleters)}`, async () => {
      expect(await listAllowedClients((name) => connectAs(name).doc(path).delete())).toEqual(deleters);
    });

    it('gets a sibling under an arbitrary ID from nobody', async () => {
      expect(await listAllowedClients((name) => connectAs(name).doc(path).parent.add(data))).toEqual(NOBODY);
    });
  },
);
