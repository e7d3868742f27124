import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building';
import Carrot from 'lucide-react-native/icons/carrot';
import Package from 'lucide-react-native/icons/package';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Tags from 'lucide-react-native/icons/tags';

import { useFirstSetup } from '../components/staffShop/useFirstSetup';
import { createTabIcon, TabBar } from '../components/ui';
import { useStaffBusinessesBadgeCount } from '../hooks/useStaffBusinessesBadgeCount';
import { useStaffOrdersBadgeCount } from '../hooks/useStaffOrdersBadgeCount';
import { useStaffPricesBadgeCount } from '../hooks/useStaffPricesBadgeCount';
import { useTranslation } from '../i18n';
import { StaffBusinessesScreen } from '../screens/staff/StaffBusinessesScreen';
import { StaffMoreScreen } from '../screens/staff/StaffMoreScreen';
import { StaffOrdersScreen } from '../screens/staff/StaffOrdersScreen';
import { StaffPricesScreen } from '../screens/staff/StaffPricesScreen';
import { StaffProductsScreen } from '../screens/staff/StaffProductsScreen';
import type { StaffTabParamList } from './types';

const Tab = createBottomTabNavigator<StaffTabParamList>();

const TAB_ICONS = {
  StaffOrders: createTabIcon(Package),
  StaffProducts: createTabIcon(Carrot),
  StaffPrices: createTabIcon(Tags),
  StaffBusinesses: createTabIcon(Building),
  StaffMore: createTabIcon(Ellipsis),
};

export function StaffTabs() {
  const { t } = useTranslation();
  const ordersBadgeCount = useStaffOrdersBadgeCount();
  const pricesBadgeCount = useStaffPricesBadgeCount();
  const businessesBadgeCount = useStaffBusinessesBadgeCount();
  useFirstSetup();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, tabBarIcon: TAB_ICONS[route.name] })}
    >
      <Tab.Screen
        name="StaffOrders"
        component={StaffOrdersScreen}
        options={{ title: t('common.tabs.staffOrders'), tabBarBadge: ordersBadgeCount || undefined }}
      />
      <Tab.Screen
        name="StaffProducts"
        component={StaffProductsScreen}
        options={{ title: t('common.tabs.staffProducts') }}
      />
      <Tab.Screen
        name="StaffPrices"
        component={StaffPricesScreen}
        options={{ title: t('common.tabs.staffPrices'), tabBarBadge: pricesBadgeCount || undefined }}
      />
      <Tab.Screen
        name="StaffBusinesses"
        component={StaffBusinessesScreen}
        options={{ title: t('common.tabs.staffBusinesses'), tabBarBadge: businessesBadgeCount || undefined }}
      />
      <Tab.Screen
        name="StaffMore"
        component={StaffMoreScreen}
        options={{ title: t('common.tabs.staffMore') }}
      />
    </Tab.Navigator>
  );
}
