import { StaffBusinessDetailScreen } from '../../screens/staff/StaffBusinessDetailScreen';
import { StaffContractProductsScreen } from '../../screens/staff/StaffContractProductsScreen';
import { Stack } from '../Stack';

export type StaffBusinessesParamList = {
  StaffBusinessDetail: { userId: string };
  StaffContractProducts: { userId: string };
};

export const staffBusinessesScreens = (
  <>
    <Stack.Screen name="StaffBusinessDetail" component={StaffBusinessDetailScreen} />
    <Stack.Screen name="StaffContractProducts" component={StaffContractProductsScreen} />
  </>
);
