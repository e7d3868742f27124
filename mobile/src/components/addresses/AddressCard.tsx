import type { Address } from '@petik/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { addressChosen, selectServiceAreaByPostcode, useAppDispatch, useAppSelector } from '../../store';
import { saveAddress } from '../../store/addressThunks';
import { Badge, Button, Column, Divider, IconButton, IconCircle, Panel, Row, Text } from '../ui';
import { describeDeliveryFee } from './describeDeliveryFee';

interface AddressCardProps {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({ address, onEdit, onDelete }: AddressCardProps) {
  const translation = useTranslation();
  const { t } = translation;
  const dispatch = useAppDispatch();
  const serviceArea = useAppSelector((state) => selectServiceAreaByPostcode(state)[address.postcode]);
  const makeDefault = useMutation(
    () => dispatch(saveAddress({ ...address, isDefault: true })),
    () => dispatch(addressChosen(address.id)),
  );
  const { label, line1, postcode, city, state } = address;
  const isUnserved = serviceArea === null;

  return (
    <Panel>
      <Row gap="md" align="flex-start">
        <IconCircle icon={isUnserved ? MapPinOff : MapPin} tone={isUnserved ? 'warning' : 'success'} />
        <Column isFlexible gap="xs">
          <Text variant="largeBold">{label}</Text>
          <Text color="textSecondary">{`${line1}\n${postcode} ${city}, ${state}`}</Text>
          <Row>
            {isUnserved && <Badge tone="warning" label={t('catalog.address.notServed')} />}
            {serviceArea && <Badge tone="neutral" label={describeDeliveryFee(serviceArea, translation)} />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row isFlexible>
          {address.isDefault ? (
            <Badge tone="success" label={t('profile.addresses.default')} />
          ) : (
            <Button
              variant="link"
              size="small"
              label={t('profile.addresses.makeDefault')}
              aria-label={t('profile.addresses.makeDefaultLabel', { label })}
              isLoading={makeDefault.isSubmitting}
              onPress={() => void makeDefault.submit()}
            />
          )}
        </Row>
        <IconButton icon={Pencil} label={t('profile.addresses.editLabel', { label })} onPress={onEdit} />
        <IconButton
          icon={Trash}
          color="dangerText"
          label={t('profile.addresses.deleteLabel', { label })}
          onPress={onDelete}
        />
      </Row>
    </Panel>
  );
}
