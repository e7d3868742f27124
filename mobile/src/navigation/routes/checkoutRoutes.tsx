import { CheckoutScreen } from '../../screens/buyer/CheckoutScreen';
import { PaymentScreen } from '../../screens/buyer/PaymentScreen';
import { Stack } from '../Stack';

export type CheckoutParamList = {
  Checkout: undefined;
  Payment: { orderId: string };
};

export const checkoutScreens = (
  <>
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
  </>
);
