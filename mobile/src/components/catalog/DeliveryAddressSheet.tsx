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
import { Button, Column, OptionRow, Sheet, Text } from '../ui';

export function DeliveryAddressSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t, formatMoney } = useTranslation();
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
    const fee = serviceArea.deliveryFeeSen === 0 ? t('common.free') : formatMoney(serviceArea.deliveryFeeSen);
    return `${addressText}\n${t('common.deliveryFee')} · ${fee}`;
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
            <Button
              label={t('catalog.address.add')}
              icon={Plus}
              variant={addresses.length === 0 ? 'primary' : 'secondary'}
              onPress={addAddress}
            />
          )}
          {addresses.length > 0 && (
            <Button
              label={t('catalog.address.manage')}
              variant="link"
              size="small"
              onPress={manageAddresses}
            />
          )}
        </>
      }
    >
      {addresses.length === 0 ? (
        <Text color="textSecondary">{t('catalog.address.empty')}</Text>
      ) : (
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
      )}
    </Sheet>
  );
}
