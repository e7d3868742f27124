import { StaffOrderDetailScreen } from '../../screens/staff/StaffOrderDetailScreen';
import { Stack } from '../Stack';

export type StaffOrdersParamList = {
  StaffOrderDetail: { orderId: string };
};

export const staffOrdersScreens = (
  <>
    <Stack.Screen name="StaffOrderDetail" component={StaffOrderDetailScreen} />
  </>
);
