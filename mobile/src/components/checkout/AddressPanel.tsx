import type { AddressFields } from '@petik/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import { useTranslation } from '../../i18n';
import { formatAddress } from '../orders/orderTexts';
import { Button, ListRow, Panel } from '../ui';

export function AddressPanel({ address, onChange }: { address: AddressFields | null; onChange(): void }) {
  const { t } = useTranslation();

  return (
    <Panel>
      {address ? (
        <ListRow
          icon={MapPin}
          title={address.label}
          subtitle={formatAddress(address)}
          trailing={
            <Button
              variant="link"
              size="small"
              label={t('common.actions.change')}
              aria-label={t('checkout.address.change')}
              onPress={onChange}
            />
          }
        />
      ) : (
        <ListRow
          icon={MapPinPlus}
          title={t('checkout.address.add')}
          subtitle={t('checkout.address.addHint')}
          onPress={onChange}
        />
      )}
    </Panel>
  );
}
