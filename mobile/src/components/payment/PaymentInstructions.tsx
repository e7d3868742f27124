import { formatSenAsDecimal, getBalanceDueSen, type Order } from '@petik/domain';
import Wallet from 'lucide-react-native/icons/wallet';

import { useTranslation } from '../../i18n';
import { OrderLinesPanel } from '../orders/OrderLinesPanel';
import { PaymentNotices } from '../orders/PaymentNotices';
import { Banner, Column, Divider, Panel, SectionHeading, Text } from '../ui';
import { CopyRow } from './CopyRow';
import { DuitNowQr } from './DuitNowQr';
import type { PaymentChannels } from './paymentChannels';

type Props = { order: Order; channels: PaymentChannels };

function TransferPanel({ order, channels: { bankAccount, duitNowQrPayload } }: Props) {
  const { t } = useTranslation();

  return (
    <Panel>
      {bankAccount ? (
        <>
          <SectionHeading
            title={t(duitNowQrPayload ? 'checkout.pay.orTransferTo' : 'checkout.pay.transferTo')}
          />
          <CopyRow
            label={t('checkout.pay.accountNumber')}
            caption={`${bankAccount.bankName} · ${bankAccount.accountName}`}
            value={bankAccount.accountNumber}
            // Banking apps accept digits only.
            copiedText={bankAccount.accountNumber.replace(/\D/g, '')}
          />
        </>
      ) : (
        <Text variant="bodyBold">{t('checkout.pay.qrHint')}</Text>
      )}
      <Divider />
      <CopyRow label={t('checkout.pay.reference')} value={order.reference} />
      <Divider />
      <CopyRow label={t('checkout.pay.amount')} value={formatSenAsDecimal(getBalanceDueSen(order))} />
    </Panel>
  );
}

export function PaymentInstructions({ order, channels }: Props) {
  const { t, formatMoney } = useTranslation();
  const { paymentPageUrl, duitNowQrPayload, bankAccount } = channels;
  const isPaidByHand = duitNowQrPayload !== null || bankAccount !== null;

  return (
    <>
      <Panel>
        <PaymentNotices order={order} />
        <Column accessible gap="xs">
          <Text color="textSecondary" align="center">
            {t('checkout.pay.holding')}
          </Text>
          <Text variant="display" align="center">
            {formatMoney(getBalanceDueSen(order))}
          </Text>
        </Column>
        {duitNowQrPayload !== null && <DuitNowQr payload={duitNowQrPayload} />}
        {paymentPageUrl !== null && (
          <>
            <Banner tone="success" icon={Wallet} message={t('checkout.pay.pageHint')} />
            <CopyRow label={t('checkout.pay.reference')} value={order.reference} />
          </>
        )}
        {!isPaidByHand && paymentPageUrl === null && (
          <Banner tone="warning" message={t('checkout.pay.noDetails')} />
        )}
      </Panel>
      {isPaidByHand && <TransferPanel order={order} channels={channels} />}
      {paymentPageUrl !== null && <OrderLinesPanel order={order} />}
    </>
  );
}
