import { formatPhoneNumber, type Order } from '@petik/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { formatAddress } from '../orders/orderTexts';
import { useDeviceAction } from '../orders/useDeviceAction';
import { useOpenContact } from '../profile/useOpenContact';
import { Banner, IconButton, ListRow, Panel, showToast } from '../ui';
import { getBuyerName } from './orderTexts';

export function BuyerPanel({ order, children }: { order: Order; children: ReactNode }) {
  const { t, formatDate, formatTimeRange } = useTranslation();
  const { copyText } = useServices();
  const runDeviceAction = useDeviceAction();
  const openContact = useOpenContact();
  const { buyer, addressSnapshot: address } = order;

  async function copyAddress(addressText: string) {
    await copyText(addressText);
    showToast({ tone: 'success', message: t('common.copied') });
  }

  return (
    <Panel>
      {children}
      <ListRow
        icon={buyer?.companyName ? Store : UserRound}
        title={getBuyerName(order, t)}
        subtitle={
          buyer
            ? [buyer.companyName && buyer.name, formatPhoneNumber(buyer.phone)].filter(Boolean).join(' · ')
            : undefined
        }
        trailing={
          buyer && (
            <IconButton
              icon={Phone}
              color="successText"
              label={t('staffOrders.detail.callBuyer', { name: buyer.name })}
              onPress={() => openContact('tel', buyer.phone)}
            />
          )
        }
      />
      {address && (
        <ListRow
          icon={MapPin}
          title={address.line1}
          subtitle={`${address.postcode} ${address.city}, ${address.state}`}
          trailing={
            <IconButton
              icon={Copy}
              label={t('staffOrders.detail.copyAddress')}
              onPress={() => runDeviceAction(() => copyAddress(formatAddress(address)))}
            />
          }
        />
      )}
      <ListRow
        icon={CalendarClock}
        title={formatDate(order.slotDate)}
        subtitle={formatTimeRange(order.slotWindow)}
      />
      {order.note !== '' && (
        <Banner icon={MessageSquareText} title={t('staffOrders.detail.note')} message={order.note} />
      )}
    </Panel>
  );
}
