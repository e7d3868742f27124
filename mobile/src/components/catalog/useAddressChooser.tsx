import { useState } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { selectAddresses, useAppSelector } from '../../store';
import { DeliveryAddressSheet } from './DeliveryAddressSheet';

/** `chooseAddress` opens `addressSheet`, which the caller renders, or the form when no address is saved. */
export function useAddressChooser() {
  const navigation = useAppNavigation();
  const hasAddresses = useAppSelector((state) => selectAddresses(state).length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return {
    chooseAddress: () => (hasAddresses ? setIsSheetOpen(true) : navigation.navigate('AddressForm', {})),
    addressSheet: <DeliveryAddressSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />,
  };
}
