import type { Order } from '@petik/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';

import { useTranslation } from '../../i18n';
import { selectShopSettings, useAppSelector } from '../../store';
import { useOpenContact } from '../profile/useOpenContact';
import { ListRow, Panel } from '../ui';
import { CancelOrderButton } from './CancelOrderButton';
import { formatAddress } from './orderTexts';

export function OrderDeliveryPanel({ order }: { order: Order }) {
  const { t } = useTranslation();
  const openContact = useOpenContact();
  const { phone } = useAppSelector(selectShopSettings);
  const { addressSnapshot: address, note } = order;

  return (
    <Panel>
      {address && <ListRow icon={MapPin} title={address.label} subtitle={formatAddress(address)} />}
      {note !== '' && <ListRow icon={MessageSquareText} title={t('orders.note')} subtitle={note} />}
      {phone !== '' && (
        <ListRow icon={Phone} title={t('orders.callShop')} onPress={() => openContact('tel', phone)} />
      )}
      <CancelOrderButton order={order} />
    </Panel>
  );
}
