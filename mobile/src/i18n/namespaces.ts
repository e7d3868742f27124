import { auth } from './messages/auth';
import { cart } from './messages/cart';
import { catalog } from './messages/catalog';
import { checkout } from './messages/checkout';
import { common } from './messages/common';
import { orders } from './messages/orders';
import { priceImport } from './messages/priceImport';
import { priceSheet } from './messages/priceSheet';
import { profile } from './messages/profile';
import { quickOrder } from './messages/quickOrder';
import { spending } from './messages/spending';
import { staffBusinesses } from './messages/staffBusinesses';
import { staffCatalog } from './messages/staffCatalog';
import { staffOrders } from './messages/staffOrders';
import { staffShop } from './messages/staffShop';

export const namespaces = {
  auth,
  cart,
  catalog,
  checkout,
  common,
  orders,
  priceImport,
  priceSheet,
  profile,
  quickOrder,
  spending,
  staffBusinesses,
  staffCatalog,
  staffOrders,
  staffShop,
};
