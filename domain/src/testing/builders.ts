import type { Category } from '../catalog/categorySchema';
import type { Product } from '../catalog/productSchema';
import type { Supplier } from '../catalog/supplierSchema';
import { getMalaysiaTimeMs } from '../common/malaysiaTime';
import { DEFAULT_SHOP_SETTINGS, type ServiceArea, type ShopSettings } from '../shop/shopSchemas';
import type { Address } from '../users/addressSchema';
import type { BusinessProfile } from '../users/businessSchemas';
import type { User } from '../users/userSchemas';

/** Monday 11 January 2027, 09:00 in Malaysia. */
export const TEST_NOW_MS = getMalaysiaTimeMs('2027-01-11', '09:00');

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'bayam',
    categoryId: 'leafy',
    supplierId: 'test-farm',
    names: { en: 'Amaranth', zh: '苋菜', ms: 'Bayam' },
    descriptions: {},
    aliases: [],
    generatedAliases: [],
    unit: 'kg',
    retailPriceSen: 350,
    wholesalePriceSen: 280,
    wholesaleMinQty: 10,
    volumeBreaks: [],
    qtyStep: 1,
    stockQty: 40,
    reservedQty: 0,
    lowStockQty: null,
    imageUrls: [],
    active: true,
    isVisible: true,
    supplierName: 'Test Farm',
    supplierOrigin: 'Cameron Highlands',
    hasOrders: false,
    restockedAt: null,
    updatedAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'leafy',
    names: { en: 'Leafy greens', zh: '叶菜', ms: 'Sayur daun' },
    sortOrder: 0,
    imageUrl: null,
    ...overrides,
  };
}

export function buildSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return {
    id: 'test-farm',
    name: 'Test Farm',
    origin: 'Cameron Highlands',
    vettingStatus: 'approved',
    vettedAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function buildServiceArea(overrides: Partial<ServiceArea> = {}): ServiceArea {
  return {
    postcode: '47500',
    town: 'Subang Jaya',
    active: true,
    codAllowed: true,
    deliveryFeeSen: 800,
    ...overrides,
  };
}

export function buildShopSettings(overrides: Partial<ShopSettings> = {}): ShopSettings {
  return {
    ...DEFAULT_SHOP_SETTINGS,
    deliveryWindows: ['07:00-10:00', '10:00-13:00', '14:00-17:00', '19:00-21:00'],
    bankAccount: { bankName: 'Contoh Bank', accountName: 'Petik Sdn Bhd', accountNumber: '0000 1234 5678' },
    paymentPageUrl: 'https://pay.example.com/checkout',
    paymentConfirmationHours: '00:00-24:00',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'test-user';
  return {
    id,
    authId: id,
    role: 'consumer',
    name: 'Test User',
    phone: '+60123456789',
    locale: 'en',
    pushEnabled: true,
    createdAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function buildBusinessProfile(overrides: Partial<BusinessProfile> = {}): BusinessProfile {
  return {
    userId: 'test-user',
    companyName: 'Restoran Contoh',
    regNo: '202601000001',
    status: 'approved',
    rejectionReason: null,
    appliedAt: TEST_NOW_MS,
    reviewedAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function buildAddress(overrides: Partial<Address> = {}): Address {
  return {
    id: '0',
    userId: 'test-user',
    label: 'Kitchen',
    line1: '12 Jalan Contoh 1',
    city: 'Subang Jaya',
    postcode: '47500',
    state: 'Selangor',
    isDefault: true,
    ...overrides,
  };
}
