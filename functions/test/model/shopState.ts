import type { Order, PaymentRecord, Product, StatusEvent } from '@petik/domain';
import type { Query } from 'firebase-admin/firestore';

import type { Database } from '../../src/core/database';

export interface ShopState {
  products: Product[];
  orders: Order[];
  events: StatusEvent[];
  payments: PaymentRecord[];
}

async function readAll<Data>(query: Query): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data() as Data);
}

export async function readShopState(database: Database): Promise<ShopState> {
  const [products, orders, events, payments] = await Promise.all([
    readAll<Product>(database.products),
    readAll<Order>(database.orders),
    readAll<StatusEvent>(database.firestore.collectionGroup('statusEvents')),
    readAll<PaymentRecord>(database.firestore.collectionGroup('payments')),
  ]);
  return { products, orders, events, payments };
}
