import { randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  getMalaysiaDate,
  type Address,
  type BusinessProfile,
  type Category,
  type Locale,
  type Order,
  type Product,
  type ServiceArea,
  type Supplier,
  type User,
} from '@petik/domain';
import {
  buildAddress,
  buildBusinessProfile,
  buildCategory,
  buildOrder,
  buildProduct,
  buildServiceArea,
  buildSupplier,
  buildUser,
} from '@petik/domain/testing';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { auth, database } from './adminSdk';
import { deleteUserData } from './deleteUserData';
import type { Login } from './windowOptions';

export type TestUser = User & Login;
export type TestData = ReturnType<typeof createTestData>;

interface BuyerOptions extends Partial<User> {
  /** The default address, in the seed's service area 47500 unless overridden. Null saves none. */
  address?: Partial<Address> | null;
}

const createUniqueSuffix = () => randomUUID().slice(0, 8);

async function getSupplier(supplierId?: string): Promise<Supplier> {
  const query = supplierId
    ? database.suppliers.where('id', '==', supplierId)
    : database.suppliers.where('vettingStatus', '==', 'approved');
  const supplier = (await query.limit(1).get()).docs[0]?.data();
  if (!supplier) throw new Error(`No supplier for supplierId "${supplierId}"`);
  return supplier;
}

/** Creates a test's own data through the Admin SDK, beside the seed, and remembers it for `deleteAll`. */
export function createTestData(locale: Locale) {
  const documentPaths: string[] = [];
  const emails: string[] = [];
  const cleanupCallbacks: (() => Promise<unknown>)[] = [];

  async function createDocument<Data extends object>(path: string, data: Data): Promise<Data> {
    await database.firestore.doc(path).create(data);
    documentPaths.push(path);
    return data;
  }

  /** An unused address. An account that the test signs up with it is deleted afterwards. */
  function createEmail(): string {
    const email = `test-${createUniqueSuffix()}@example.com`;
    emails.push(email);
    return email;
  }

  async function createUser({ address = {}, ...fields }: BuyerOptions): Promise<TestUser> {
    const login = { email: createEmail(), password: TEST_PASSWORD };
    const { uid } = await auth.createUser({ ...login, emailVerified: true });
    const user = await createDocument(
      `users/${uid}`,
      buildUser({ id: uid, locale, createdAt: Date.now(), ...fields }),
    );
    await auth.setCustomUserClaims(uid, { role: user.role });
    if (address)
      await database
        .getAddresses(uid)
        .doc('0')
        .set(buildAddress({ ...address, userId: uid }));
    return { ...user, ...login };
  }

  /** Amaranth with a unique name, at 350 sen retail and 280 sen from 10 kg, with 40 kg in stock. */
  async function createProduct(fields: Partial<Product> = {}): Promise<Product> {
    const suffix = createUniqueSuffix();
    const supplier = await getSupplier(fields.supplierId);
    const product = buildProduct({
      id: `test-${suffix}`,
      names: { en: `Amaranth ${suffix}`, zh: `苋菜 ${suffix}`, ms: `Bayam ${suffix}` },
      supplierId: supplier.id,
      supplierName: supplier.name,
      supplierOrigin: supplier.origin,
      isVisible: (fields.active ?? true) && supplier.vettingStatus === 'approved',
      updatedAt: Date.now(),
      ...fields,
    });
    return createDocument(`products/${product.id}`, product);
  }

  async function getProduct(productId: string): Promise<Product> {
    const product = (await database.products.doc(productId).get()).data();
    if (!product) throw new Error(`No product for productId "${productId}"`);
    return product;
  }

  return {
    createDocument,
    createEmail,
    createProduct,
    getProduct,

    createConsumer: (options: BuyerOptions = {}) =>
      createUser({ name: 'Test Consumer', ...options, role: 'consumer' }),

    /** Approved unless `business.status` says otherwise. */
    async createBusiness({
      business,
      ...options
    }: BuyerOptions & { business?: Partial<BusinessProfile> } = {}) {
      const user = await createUser({ name: 'Test Chef', ...options, role: 'business' });
      const reviewedAt = business?.status === 'pending' ? null : Date.now();
      const profile = buildBusinessProfile({
        userId: user.id,
        appliedAt: Date.now(),
        reviewedAt,
        ...business,
      });
      await createDocument(`businessProfiles/${user.id}`, profile);
      return user;
    },

    createStaff: (fields: Partial<User> = {}) =>
      createUser({ name: 'Test Staff', ...fields, role: 'staff', address: null }),

    /** A seed product, with its names and pictures, under an ID that the test may change and order. */
    async copyProduct(productId: string, fields: Partial<Product> = {}) {
      const id = `test-${createUniqueSuffix()}`;
      return createProduct({ ...(await getProduct(productId)), id, reservedQty: 0, ...fields });
    },

    createCategory(fields: Partial<Category> = {}) {
      const suffix = createUniqueSuffix();
      const category = buildCategory({
        id: `test-${suffix}`,
        names: { en: `Category ${suffix}` },
        ...fields,
      });
      return createDocument(`categories/${category.id}`, category);
    },

    createSupplier(fields: Partial<Supplier> = {}) {
      const suffix = createUniqueSuffix();
      const supplier = buildSupplier({ id: `test-${suffix}`, name: `Test Farm ${suffix}`, ...fields });
      return createDocument(`suppliers/${supplier.id}`, supplier);
    },

    /** Malaysian postcodes start at 01000, so the generated one collides with no seed area. */
    createServiceArea(fields: Partial<ServiceArea> = {}) {
      const serviceArea = buildServiceArea({ postcode: String(randomInt(1000)).padStart(5, '0'), ...fields });
      return createDocument(`serviceAreas/${serviceArea.postcode}`, serviceArea);
    },

    /** Writes an order for tomorrow as given. It reserves no stock and has no status events. */
    createOrder(user: User, fields: Partial<Order> = {}) {
      const reference = createUniqueSuffix().toUpperCase();
      const order = buildOrder({
        id: reference,
        reference,
        userId: user.id,
        buyer: { name: user.name, phone: user.phone, companyName: null, regNo: null },
        slotDate: addDays(getMalaysiaDate(Date.now()), 1),
        createdAt: Date.now(),
        ...fields,
      });
      return createDocument(`orders/${order.id}`, order);
    },

    /** For a document that the test creates through the app. Its subcollections are deleted too. */
    deleteAfterTest: (path: string) => void documentPaths.push(path),

    addCleanup: (callback: () => Promise<unknown>) => void cleanupCallbacks.push(callback),

    async deleteAll() {
      for (const callback of cleanupCallbacks) await callback();
      await Promise.all(emails.map(deleteUserData));
      await Promise.all(
        documentPaths.map((path) => database.firestore.recursiveDelete(database.firestore.doc(path))),
      );
    },
  };
}
