import { MAX_ADDRESS_COUNT, type Address } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import {
  addressChosen,
  selectAddresses,
  selectChosenAddress,
  selectServiceAreaByPostcode,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { Button, Column, OptionRow, Sheet } from '../ui';

export function DeliveryAddressSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t, formatFee } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const addresses = useAppSelector(selectAddresses);
  const chosenAddress = useAppSelector(selectChosenAddress);
  const serviceAreaByPostcode = useAppSelector(selectServiceAreaByPostcode);

  function describeAddress({ line1, postcode, city }: Address): string {
    const addressText = `${line1}, ${postcode} ${city}`;
    const serviceArea = serviceAreaByPostcode[postcode];
    if (serviceArea === undefined) return addressText;
    if (serviceArea === null) return `${addressText}\n${t('catalog.address.notServed')}`;
    return `${addressText}\n${t('common.deliveryFee')} · ${formatFee(serviceArea.deliveryFeeSen)}`;
  }

  function chooseAddress(addressId: string) {
    dispatch(addressChosen(addressId));
    onClose();
  }

  function addAddress() {
    onClose();
    navigation.navigate('AddressForm', {});
  }

  function manageAddresses() {
    onClose();
    navigation.navigate('Addresses');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('catalog.address.title')}
      footer={
        <>
          {addresses.length < MAX_ADDRESS_COUNT && (
            <Button label={t('catalog.address.add')} icon={Plus} variant="secondary" onPress={addAddress} />
          )}
          <Button label={t('catalog.address.manage')} variant="link" size="small" onPress={manageAddresses} />
        </>
      }
    >
      <Column gap="sm" role="radiogroup" aria-label={t('catalog.address.title')}>
        {addresses.map((address) => (
          <OptionRow
            key={address.id}
            title={address.label}
            subtitle={describeAddress(address)}
            isSelected={address.id === chosenAddress?.id}
            isDisabled={serviceAreaByPostcode[address.postcode] === null}
            onPress={() => chooseAddress(address.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
