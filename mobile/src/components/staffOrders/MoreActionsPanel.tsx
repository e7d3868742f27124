import { canCancelOrder, listForwardStatuses, type Order } from '@petik/domain';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Scale from 'lucide-react-native/icons/scale';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { ListRow, Panel } from '../ui';

interface MoreActionsPanelProps {
  order: Order;
  onSkipAhead: () => void;
  onCancel: () => void;
}

/** Renders nothing for a delivered or cancelled order. */
export function MoreActionsPanel({ order, onSkipAhead, onCancel }: MoreActionsPanelProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const forwardStatuses = listForwardStatuses(order);
  if (!canCancelOrder(order, 'staff')) return null;

  return (
    <Panel gap="sm">
      {forwardStatuses.includes('packed') && (
        <ListRow
          icon={Scale}
          title={t('staffOrders.pack.open')}
          onPress={() => navigation.navigate('StaffPackOrder', { orderId: order.id })}
        />
      )}
      {forwardStatuses.length > 1 && (
        <ListRow icon={ChevronsRight} title={t('staffOrders.detail.skipAhead')} onPress={onSkipAhead} />
      )}
      <ListRow icon={CircleX} tone="danger" title={t('staffOrders.cancel.action')} onPress={onCancel} />
    </Panel>
  );
}
