import { type Address, addressFieldsSchema, isDefaultRequired } from '@petik/domain';
import { useRef, useState } from 'react';
import { z } from 'zod';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import {
  addressChosen,
  selectAddresses,
  selectProfile,
  selectUserId,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { saveAddress } from '../../store/addressThunks';
import { OfflineBanner } from '../app/OfflineBanner';
import { Button, Screen, showToast, useDiscardGuard, useForm } from '../ui';
import { AddressFormFields } from './AddressFormFields';

const { postcode, line1, city, state, label } = addressFieldsSchema.shape;
/** In screen order, because the first invalid field takes the focus. */
const addressFormSchema = z.object({ postcode, line1, city, state, label, isDefault: z.boolean() });

const EMPTY_VALUES = { postcode: '', line1: '', city: '', state: '', label: '', isDefault: false };

interface AddressFormProps {
  title: string;
  addressId: string;
  /** Undefined for a new address. */
  savedAddress: Address | undefined;
}

export function AddressForm({ title, addressId, savedAddress }: AddressFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const addresses = useAppSelector(selectAddresses);
  const isBusiness = useAppSelector(selectProfile)?.role === 'business';
  const firstLabel = t(`profile.addresses.suggestions.${isBusiness ? 'shop' : 'home'}`);
  const [newValues] = useState({ ...EMPTY_VALUES, label: addresses.length === 0 ? firstLabel : '' });
  // A save whose reply was lost may have committed. Saving again under the same ID adds no duplicate.
  const submittedIdRef = useRef<string | null>(null);

  const form = useForm({
    initialValues: savedAddress ? addressFormSchema.parse(savedAddress) : newValues,
    schema: addressFormSchema,
    onSubmit: (fields): Promise<void> => {
      const id = submittedIdRef.current ?? addressId;
      submittedIdRef.current = id;
      return submit({ id, userId, ...fields });
    },
  });
  const { discardSheet, allowRemoval } = useDiscardGuard(form.dirty);
  const { submit, isSubmitting } = useMutation(
    (address: Address) => dispatch(saveAddress(address)),
    (_result, address) => {
      if (!savedAddress) dispatch(addressChosen(address.id));
      showToast({ tone: 'success', message: t('profile.addresses.saved') });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        <Button label={t('profile.addresses.save')} isLoading={isSubmitting} onPress={form.submitForm} />
      }
    >
      <AddressFormFields form={form} canChangeDefault={!isDefaultRequired(addresses, addressId)} />
      {discardSheet}
    </Screen>
  );
}
