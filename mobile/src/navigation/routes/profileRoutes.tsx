import { AddressesScreen } from '../../screens/buyer/AddressesScreen';
import { AddressFormScreen } from '../../screens/buyer/AddressFormScreen';
import { BusinessApplicationScreen } from '../../screens/buyer/BusinessApplicationScreen';
import { Stack } from '../Stack';

export type ProfileParamList = {
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
  BusinessApplication: undefined;
};

export const profileScreens = (
  <>
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
    <Stack.Screen name="BusinessApplication" component={BusinessApplicationScreen} />
  </>
);
