import type { SettingsSection } from '../../components/staffShop/settingsFormValues';
import { StaffAddServiceAreasScreen } from '../../screens/staff/StaffAddServiceAreasScreen';
import { StaffCategoriesScreen } from '../../screens/staff/StaffCategoriesScreen';
import { StaffServiceAreasScreen } from '../../screens/staff/StaffServiceAreasScreen';
import { StaffSettingsScreen } from '../../screens/staff/StaffSettingsScreen';
import { StaffSetupScreen } from '../../screens/staff/StaffSetupScreen';
import { StaffSuppliersScreen } from '../../screens/staff/StaffSuppliersScreen';
import { Stack } from '../Stack';

export type StaffShopParamList = {
  StaffSetup: undefined;
  StaffCategories: undefined;
  StaffSuppliers: undefined;
  StaffServiceAreas: undefined;
  StaffAddServiceAreas: undefined;
  StaffSettings: { section: SettingsSection };
};

export const staffShopScreens = (
  <>
    <Stack.Screen name="StaffSetup" component={StaffSetupScreen} />
    <Stack.Screen name="StaffCategories" component={StaffCategoriesScreen} />
    <Stack.Screen name="StaffSuppliers" component={StaffSuppliersScreen} />
    <Stack.Screen name="StaffServiceAreas" component={StaffServiceAreasScreen} />
    <Stack.Screen name="StaffAddServiceAreas" component={StaffAddServiceAreasScreen} />
    <Stack.Screen
      name="StaffSettings"
      component={StaffSettingsScreen}
      initialParams={{ section: 'details' }}
    />
  </>
);
