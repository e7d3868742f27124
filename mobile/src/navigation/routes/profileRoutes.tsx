import { AddressesScreen } from '../../screens/buyer/AddressesScreen';
import { AddressFormScreen } from '../../screens/buyer/AddressFormScreen';
import { BusinessApplicationScreen } from '../../screens/buyer/BusinessApplicationScreen';
import { DeleteAccountScreen } from '../../screens/buyer/DeleteAccountScreen';
import { SetPasswordScreen } from '../../screens/buyer/SetPasswordScreen';
import { Stack } from '../Stack';

export type ProfileParamList = {
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
  BusinessApplication: undefined;
  SetPassword: undefined;
  DeleteAccount: undefined;
};

export const profileScreens = (
  <>
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
    <Stack.Screen name="BusinessApplication" component={BusinessApplicationScreen} />
    <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
