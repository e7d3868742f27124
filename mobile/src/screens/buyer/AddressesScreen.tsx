import { type Address, MAX_ADDRESS_COUNT } from '@petik/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AddressCard } from '../../components/addresses/AddressCard';
import { AddressesPlaceholder } from '../../components/addresses/AddressesPlaceholder';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { Banner, Button, ConfirmSheet, EmptyState, Screen, showToast } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectAddresses, selectAreAddressesLoaded, useAppDispatch, useAppSelector } from '../../store';
import { deleteAddress } from '../../store/addressThunks';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addresses = useAppSelector(selectAddresses);
  const areAddressesLoaded = useAppSelector(selectAreAddressesLoaded);
  const [addressToDelete, setAddressToDelete] = useState<Address | null>(null);
  const deletion = useMutation(
    (address: Address) => dispatch(deleteAddress(address)),
    () => {
      setAddressToDelete(null);
      showToast({ tone: 'success', message: t('profile.addresses.deleted') });
    },
  );

  const addAction = {
    label: t('profile.addresses.add'),
    icon: Plus,
    onPress: () => navigation.navigate('AddressForm'),
  };
  const footer =
    addresses.length < MAX_ADDRESS_COUNT ? (
      <Button {...addAction} />
    ) : (
      <Banner message={t('profile.addresses.limitReached', { count: MAX_ADDRESS_COUNT })} />
    );

  return (
    <Screen
      title={t('profile.addresses.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={addresses.length > 0 && footer}
    >
      {!areAddressesLoaded && <AddressesPlaceholder />}
      {areAddressesLoaded && addresses.length === 0 && (
        <EmptyState
          art={['kangkung', 'tomato']}
          title={t('profile.addresses.emptyTitle')}
          message={t('profile.addresses.emptyMessage')}
          action={addAction}
        />
      )}
      {addresses.map((address) => (
        <AddressCard
          key={address.id}
          address={address}
          onEdit={() => navigation.navigate('AddressForm', { addressId: address.id })}
          onDelete={() => setAddressToDelete(address)}
        />
      ))}
      <ConfirmSheet
        isOpen={addressToDelete !== null}
        onClose={() => setAddressToDelete(null)}
        title={t('profile.addresses.deleteTitle', { label: addressToDelete?.label ?? '' })}
        message={t('profile.addresses.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        isLoading={deletion.isSubmitting}
        onConfirm={() => addressToDelete && void deletion.submit(addressToDelete)}
      />
    </Screen>
  );
}
