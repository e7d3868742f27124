import { PushHandler } from '../components/push/PushHandler';
import { selectLocale, useAppSelector } from '../store';
import { BuyerTabs } from './BuyerTabs';
import { firstLaunchScreens, signedOutScreens, signUpScreens } from './routes/authRoutes';
import { catalogScreens } from './routes/catalogRoutes';
import { checkoutScreens } from './routes/checkoutRoutes';
import { ordersScreens } from './routes/ordersRoutes';
import { priceSheetScreens } from './routes/priceSheetRoutes';
import { profileScreens } from './routes/profileRoutes';
import { spendingScreens } from './routes/spendingRoutes';
import { staffBusinessesScreens } from './routes/staffBusinessesRoutes';
import { staffCatalogScreens } from './routes/staffCatalogRoutes';
import { staffOrdersScreens } from './routes/staffOrdersRoutes';
import { staffShopScreens } from './routes/staffShopRoutes';
import { Stack } from './Stack';
import { StaffTabs } from './StaffTabs';

const SCREENS_BY_STATUS = {
  signedOut: signedOutScreens,
  needsProfile: signUpScreens,
  buyer: (
    <Stack.Group navigationKey="buyer">
      <Stack.Screen name="Tabs" component={BuyerTabs} options={{ animation: 'fade' }} />
      {catalogScreens}
      {checkoutScreens}
      {ordersScreens}
      {spendingScreens}
      {profileScreens}
    </Stack.Group>
  ),
  staff: (
    <Stack.Group navigationKey="staff">
      <Stack.Screen name="Tabs" component={StaffTabs} options={{ animation: 'fade' }} />
      {staffOrdersScreens}
      {staffCatalogScreens}
      {priceSheetScreens}
      {staffBusinessesScreens}
      {staffShopScreens}
    </Stack.Group>
  ),
};

export function RootNavigator({ sessionStatus }: { sessionStatus: keyof typeof SCREENS_BY_STATUS }) {
  const hasChosenLocale = useAppSelector((state) => selectLocale(state) !== null);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasChosenLocale ? SCREENS_BY_STATUS[sessionStatus] : firstLaunchScreens}
      </Stack.Navigator>
      {(sessionStatus === 'buyer' || sessionStatus === 'staff') && <PushHandler />}
    </>
  );
}
