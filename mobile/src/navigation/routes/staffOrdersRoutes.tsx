import { StaffOrderDetailScreen } from '../../screens/staff/StaffOrderDetailScreen';
import { StaffOrderSearchScreen } from '../../screens/staff/StaffOrderSearchScreen';
import { StaffPackOrderScreen } from '../../screens/staff/StaffPackOrderScreen';
import { StaffPickListScreen } from '../../screens/staff/StaffPickListScreen';
import { Stack } from '../Stack';

export type StaffOrdersParamList = {
  StaffOrderDetail: { orderId: string };
  StaffOrderSearch: undefined;
  StaffPackOrder: { orderId: string };
  StaffPickList: { date: string };
};

export const staffOrdersScreens = (
  <>
    <Stack.Screen name="StaffOrderDetail" component={StaffOrderDetailScreen} />
    <Stack.Screen name="StaffOrderSearch" component={StaffOrderSearchScreen} />
    <Stack.Screen name="StaffPackOrder" component={StaffPackOrderScreen} />
    <Stack.Screen name="StaffPickList" component={StaffPickListScreen} />
  </>
);
