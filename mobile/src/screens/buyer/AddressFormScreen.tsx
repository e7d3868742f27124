import { findFreeAddressId, MAX_ADDRESS_COUNT } from '@petik/domain';
import { useState } from 'react';

import { AddressesPlaceholder } from '../../components/addresses/AddressesPlaceholder';
import { AddressForm } from '../../components/addresses/AddressForm';
import { EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectAddresses, selectAreAddressesLoaded, useAppSelector } from '../../store';

export function AddressFormScreen({ route, navigation }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const addresses = useAppSelector(selectAddresses);
  const areAddressesLoaded = useAppSelector(selectAreAddressesLoaded);
  const savedAddress = addresses.find(({ id }) => id === route.params?.addressId);
  const title = t(savedAddress ? 'profile.addresses.editTitle' : 'profile.addresses.add');

  // Keeps the last free ID when none is left, so that saving the final address does not replace the form.
  const availableId = areAddressesLoaded ? (savedAddress?.id ?? findFreeAddressId(addresses)) : null;
  const [addressId, setAddressId] = useState(availableId);
  if (availableId !== null && availableId !== addressId) setAddressId(availableId);

  if (addressId !== null)
    return <AddressForm title={title} addressId={addressId} savedAddress={savedAddress} />;

  return (
    <Screen title={title} onBack={navigation.goBack}>
      {areAddressesLoaded ? (
        <EmptyState
          tone="warning"
          title={t('profile.addresses.count', { count: addresses.length })}
          message={t('profile.addresses.limitReached', { count: MAX_ADDRESS_COUNT })}
          action={{ label: t('profile.addresses.title'), onPress: () => navigation.popTo('Addresses') }}
        />
      ) : (
        <AddressesPlaceholder />
      )}
    </Screen>
  );
}
