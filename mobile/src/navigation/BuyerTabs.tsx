import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';

import { createTabIcon, TabBar } from '../components/ui';
import { usePendingOrderLookup } from '../hooks/usePendingOrderLookup';
import { useSearchIndex } from '../hooks/useSearchIndex';
import { useTranslation } from '../i18n';
import { CartScreen } from '../screens/buyer/CartScreen';
import { HomeScreen } from '../screens/buyer/HomeScreen';
import { OrdersScreen } from '../screens/buyer/OrdersScreen';
import { ProfileScreen } from '../screens/buyer/ProfileScreen';
import { QuickOrderScreen } from '../screens/buyer/QuickOrderScreen';
import { selectCartLineCount, useAppSelector } from '../store';
import type { BuyerTabParamList } from './types';

const Tab = createBottomTabNavigator<BuyerTabParamList>();

const TAB_ICONS = {
  Home: createTabIcon(Store),
  QuickOrder: createTabIcon(ListChecks),
  Cart: createTabIcon(ShoppingBasket),
  Orders: createTabIcon(ReceiptText),
  Profile: createTabIcon(UserRound),
};

export function BuyerTabs() {
  const { t } = useTranslation();
  const cartLineCount = useAppSelector(selectCartLineCount);
  // Starts the build after the first render, so that the index is ready for the first search.
  useSearchIndex();
  usePendingOrderLookup();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, tabBarIcon: TAB_ICONS[route.name] })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: t('common.tabs.home') }} />
      <Tab.Screen
        name="QuickOrder"
        component={QuickOrderScreen}
        options={{ title: t('common.tabs.quickOrder') }}
      />
      <Tab.Screen
        name="Cart"
        component={CartScreen}
        options={{ title: t('common.tabs.cart'), tabBarBadge: cartLineCount || undefined }}
      />
      <Tab.Screen name="Orders" component={OrdersScreen} options={{ title: t('common.tabs.orders') }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ title: t('common.tabs.profile') }} />
    </Tab.Navigator>
  );
}
