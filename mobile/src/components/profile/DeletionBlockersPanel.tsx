import type { DeletionBlocker } from '@petik/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { Banner, ListRow, Panel } from '../ui';

export function DeletionBlockersPanel({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Panel>
      <Banner
        tone="danger"
        title={t('profile.deletion.blockedTitle')}
        message={t('profile.deletion.blockedMessage')}
      />
      {blockers.map(({ orderId, reference, reason }) => (
        <ListRow
          key={orderId}
          icon={ReceiptText}
          tone="warning"
          title={t('profile.deletion.order', { reference })}
          subtitle={t(`profile.deletion.reasons.${reason}`)}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      ))}
    </Panel>
  );
}
