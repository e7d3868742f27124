import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './routes/authRoutes';
import type { CatalogParamList } from './routes/catalogRoutes';
import type { CheckoutParamList } from './routes/checkoutRoutes';
import type { OrdersParamList } from './routes/ordersRoutes';
import type { PriceSheetParamList } from './routes/priceSheetRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { SpendingParamList } from './routes/spendingRoutes';
import type { StaffBusinessesParamList } from './routes/staffBusinessesRoutes';
import type { StaffCatalogParamList } from './routes/staffCatalogRoutes';
import type { StaffOrdersParamList } from './routes/staffOrdersRoutes';
import type { StaffShopParamList } from './routes/staffShopRoutes';

export type BuyerTabParamList = Record<'Home' | 'QuickOrder' | 'Cart' | 'Orders' | 'Profile', undefined>;

export type StaffTabParamList = Record<
  'StaffOrders' | 'StaffProducts' | 'StaffPrices' | 'StaffBusinesses' | 'StaffMore',
  undefined
>;

export type TabName = keyof BuyerTabParamList | keyof StaffTabParamList;

export type RootStackParamList = {
  /** The buyer tabs or the staff tabs, by the user's role. */
  Tabs: NavigatorScreenParams<BuyerTabParamList & StaffTabParamList> | undefined;
} & AuthParamList &
  CatalogParamList &
  CheckoutParamList &
  OrdersParamList &
  PriceSheetParamList &
  ProfileParamList &
  SpendingParamList &
  StaffBusinessesParamList &
  StaffCatalogParamList &
  StaffOrdersParamList &
  StaffShopParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
