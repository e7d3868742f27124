import {
  type Address,
  type BusinessProfile,
  type Category,
  type ContractPrice,
  type DeviceToken,
  type Favorite,
  type Order,
  type PriceHistoryEntry,
  type Product,
  type ServiceArea,
  SHOP_SETTINGS_PATH,
  type ShopSettings,
  type StatusEvent,
  type Supplier,
  type User,
} from '@petik/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';

/** Types a collection. Documents are not validated on read: only the server and the rules admit writes. */
export function getCollection<Data extends DocumentData>(firestore: Firestore, path: string) {
  return firestore.collection(path) as CollectionReference<Data, Data>;
}

/** Returns typed references to the collections that several areas use. */
export function createDatabase(firestore: Firestore) {
  return {
    firestore,
    users: getCollection<User>(firestore, 'users'),
    businessProfiles: getCollection<BusinessProfile>(firestore, 'businessProfiles'),
    deviceTokens: getCollection<DeviceToken>(firestore, 'deviceTokens'),
    products: getCollection<Product>(firestore, 'products'),
    categories: getCollection<Category>(firestore, 'categories'),
    suppliers: getCollection<Supplier>(firestore, 'suppliers'),
    serviceAreas: getCollection<ServiceArea>(firestore, 'serviceAreas'),
    orders: getCollection<Order>(firestore, 'orders'),
    shopSettings: firestore.doc(SHOP_SETTINGS_PATH) as DocumentReference<ShopSettings, ShopSettings>,
    getAddresses: (userId: string) => getCollection<Address>(firestore, `users/${userId}/addresses`),
    getFavorites: (userId: string) => getCollection<Favorite>(firestore, `users/${userId}/favorites`),
    getContractPrices: (userId: string) =>
      getCollection<ContractPrice>(firestore, `businessProfiles/${userId}/contractPrices`),
    getPriceHistory: (productId: string) =>
      getCollection<PriceHistoryEntry>(firestore, `products/${productId}/priceHistory`),
    getStatusEvents: (orderId: string) =>
      getCollection<StatusEvent>(firestore, `orders/${orderId}/statusEvents`),
  };
}

export type Database = ReturnType<typeof createDatabase>;
