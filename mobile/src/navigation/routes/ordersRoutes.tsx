import { OrderDetailScreen } from '../../screens/buyer/OrderDetailScreen';
import { Stack } from '../Stack';

export type OrdersParamList = {
  OrderDetail: { orderId: string };
};

export const ordersScreens = (
  <>
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
  </>
);
