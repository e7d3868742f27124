import type { CallableName, CallableRequest } from '@petik/domain';
import { buildServiceArea, buildShopSettings, TEST_NOW_MS } from '@petik/domain/testing';

import { buildPlaceOrderRequest } from '../support/orderFixtures';
import type { TestCaller } from '../support/testBackend';
import type { SampleShop } from './sampleShop';

type SampleCalls = { [Name in CallableName]: [caller: TestCaller | null, request: CallableRequest<Name>] };

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const IMAGE_URL = `productImage/${'0'.repeat(64)}`;
const COMPANY = { companyName: 'Restoran Contoh', regNo: '202601000002' };
const MONEY = { amountSen: 4300, transactionId: 'bank-1' };

/** One valid call of each callable, with every optional field filled in. */
export function buildSampleCalls(shop: SampleShop): SampleCalls {
  const { buyer, staff } = shop;
  const settings = buildShopSettings({
    closedDates: ['2027-02-06'],
    phone: '+60123456789',
    email: 'shop@example.com',
  });

  return {
    getServerTime: [null, {}],
    reportCrash: [null, { message: 'Sample crash', stack: 'at render' }],
    requestCode: [null, { email: 'new@example.com', locale: 'en' }],
    verifyCode: [
      null,
      { email: 'returning@example.com', code: shop.signInCode, newPassword: 'sample-password' },
    ],

    createProfile: [
      shop.newUser,
      { name: 'Test User', phone: '012-345 6789', locale: 'ms', business: COMPANY },
    ],
    syncRoleClaim: [buyer, {}],
    applyForBusiness: [shop.applicant, COMPANY],
    registerDeviceToken: [buyer, { token: 'new-token', platform: 'android' }],
    unregisterDeviceToken: [buyer, { token: 'old-token' }],
    deleteAccount: [shop.leavingBuyer, {}],

    placeOrder: [shop.business, buildPlaceOrderRequest({ scheduledFor: '2027-01-12' })],
    cancelOrder: [buyer, { orderId: 'to-cancel' }],
    reportPayment: [buyer, { orderId: 'to-report' }],
    exportInvoice: [buyer, { orderId: 'packed', locale: 'en' }],
    exportStatement: [buyer, { month: '2027-01', locale: 'en' }],

    advanceOrders: [
      staff,
      {
        moves: [
          {
            orderId: 'to-pack',
            fromStatus: 'placed',
            toStatus: 'delivered',
            packedLines: [{ productId: 'corn', packedQty: 9 }],
            isCashCollected: true,
          },
        ],
      },
    ],
    cancelOrderAsStaff: [
      staff,
      { orderId: 'to-refuse', fromStatus: 'placed', reason: 'Flood', shouldRestock: false },
    ],
    recordPayment: [staff, { requestId: 'payment-1', orderId: 'to-pay', ...MONEY, expectedPaidSen: 0 }],
    recordRefund: [staff, { requestId: 'refund-1', orderId: 'to-refund', ...MONEY, expectedRefundedSen: 0 }],
    dismissPaymentReport: [staff, { orderId: 'to-dismiss', expectedReportedAt: TEST_NOW_MS }],

    reviewBusiness: [
      staff,
      { userId: 'business', appliedAt: TEST_NOW_MS, decision: 'reject', reason: 'Unknown company' },
    ],
    setContractPrice: [staff, { userId: 'business', productId: 'bayam', priceSen: 260 }],

    createProduct: [
      staff,
      {
        productId: 'leek',
        fields: {
          categoryId: 'leafy',
          supplierId: 'test-farm',
          names: { en: 'Leek' },
          descriptions: { en: 'Mild' },
          aliases: ['daun bawang'],
          unit: 'kg',
          qtyStep: 0.5,
          retailPriceSen: 350,
          wholesalePriceSen: 280,
          wholesaleMinQty: 10,
          volumeBreaks: [{ minQty: 30, priceSen: 250 }],
          stockQty: 40,
          lowStockQty: 5,
          imageUrls: [IMAGE_URL],
        },
      },
    ],
    updateProduct: [
      staff,
      {
        requestId: 'edit-1',
        productId: 'bayam',
        edit: { values: { stockQty: 50 }, replacedValues: { stockQty: 40 } },
      },
    ],
    setProductActive: [staff, { productId: 'corn', active: false }],
    uploadImage: [staff, { imageBase64: ONE_PIXEL_PNG }],
    saveCategory: [staff, { categoryId: 'roots', fields: { names: { en: 'Roots' }, imageUrl: IMAGE_URL } }],
    reorderCategories: [staff, { categoryIds: ['leafy'] }],
    deleteCategory: [staff, { categoryId: 'unused' }],
    saveSupplier: [staff, { supplierId: 'new-farm', fields: { name: 'Ladang Contoh', origin: 'Johor' } }],
    setSupplierStatus: [staff, { supplierId: 'other-farm', vettingStatus: 'suspended' }],
    saveServiceAreas: [staff, { serviceAreas: [buildServiceArea({ postcode: '47600' })] }],
    deleteServiceAreas: [staff, { postcodes: ['01000'] }],
    updateShopSettings: [staff, { edit: { values: settings, replacedValues: buildShopSettings() } }],

    publishPriceSheet: [
      staff,
      {
        requestId: 'sheet-1',
        changes: [
          {
            productId: 'corn',
            values: { retailPriceSen: 400 },
            replacedValues: { retailPriceSen: 350 },
            deliveredQty: 5,
            isLargeMoveConfirmed: false,
          },
        ],
      },
    ],
    importPriceSheet: [staff, { kind: 'text', text: 'ID,Retail\nbayam,4.00' }],
    exportPriceSheet: [staff, { locale: 'en' }],
  };
}

export function listSampleCalls(shop: SampleShop) {
  return Object.entries(buildSampleCalls(shop)).map(([name, [caller, request]]) => ({
    name: name as CallableName,
    caller,
    request,
  }));
}
