import { getBalanceDueSen, getRefundDueSen, type Order, type PaymentRecord } from '@petik/domain';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { useLiveCollection } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { createPaymentRecordsQuery } from '../../store/staffOrderQueries';
import { sizes } from '../../theme';
import {
  AmountRow,
  Banner,
  Button,
  ListRow,
  Panel,
  Row,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';
import type { OrderTask } from './OrderTaskSheet';

function PaymentRecordRow({ record }: { record: PaymentRecord }) {
  const { t, formatMoney, formatDateTime } = useTranslation();
  const isRefund = record.kind === 'refund';
  // Cash, and an entry made without a transaction ID, hold only an internal ID.
  const hasExternalId = record.source !== 'cash' && record.transactionId !== record.requestId;

  return (
    <ListRow
      icon={isRefund ? ArrowUpRight : ArrowDownLeft}
      tone={isRefund ? 'neutral' : 'success'}
      title={isRefund ? t('common.paymentStatus.refunded') : t(`staffOrders.payment.source.${record.source}`)}
      subtitle={[formatDateTime(record.at), hasExternalId && record.transactionId].filter(Boolean).join('\n')}
      trailing={<Text variant="bodyBold">{`${isRefund ? '−' : ''}${formatMoney(record.amountSen)}`}</Text>}
    />
  );
}

function PaymentRecords({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const records = useLiveCollection(createPaymentRecordsQuery(orderId));

  if (records.status === 'ready')
    return records.data.map((record) => <PaymentRecordRow key={record.id} record={record} />);
  if (records.status !== 'loading') {
    return (
      <Banner
        tone="warning"
        message={t('common.loadError.title')}
        action={{ label: t('common.actions.retry'), onPress: records.retry }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.touchTarget} radius="field" />
    </SkeletonGroup>
  );
}

export function StaffPaymentPanel({
  order,
  onOpenTask,
}: {
  order: Order;
  onOpenTask: (task: OrderTask) => void;
}) {
  const { t, formatMoney } = useTranslation();
  const balanceDueSen = getBalanceDueSen(order);
  const refundDueSen = getRefundDueSen(order);

  return (
    <Panel>
      <SectionHeading
        title={t('staffOrders.payment.title')}
        detail={t(`common.paymentMethod.${order.paymentMethod}`)}
      />
      {order.paidSen > 0 ? (
        <PaymentRecords orderId={order.id} />
      ) : (
        <Text color="textSecondary">{t('staffOrders.payment.none')}</Text>
      )}
      {balanceDueSen > 0 && (
        <AmountRow label={t('staffOrders.payment.balanceDue')} amount={formatMoney(balanceDueSen)} />
      )}
      {refundDueSen > 0 && (
        <AmountRow
          color="dangerText"
          label={t('staffOrders.refund.due')}
          amount={formatMoney(refundDueSen)}
        />
      )}
      <Row isWrapping>
        {refundDueSen > 0 && (
          <Button
            size="small"
            variant="tonal"
            label={t('staffOrders.refund.record')}
            onPress={() => onOpenTask({ kind: 'recordRefund', order })}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('staffOrders.payment.record')}
          onPress={() => onOpenTask({ kind: 'recordPayment', order })}
        />
      </Row>
    </Panel>
  );
}
