import type { Order } from '@petik/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing, type Tone } from '../../theme';
import { formatSlot } from '../orders/orderTexts';
import { PaymentNotices } from '../orders/PaymentNotices';
import { AmountRow, Column, IconCircle, type IconComponent, Panel, Text } from '../ui';
import type { PaymentResult } from './paymentResult';

const APPEARANCE_BY_RESULT: Record<PaymentResult, { icon: IconComponent; tone: Tone }> = {
  paid: { icon: Check, tone: 'primary' },
  failed: { icon: X, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'warning' },
  unknown: { icon: WifiOff, tone: 'warning' },
  cancelled: { icon: X, tone: 'danger' },
  cod: { icon: Banknote, tone: 'success' },
};

export function PaymentResultPanel({ order, result }: { order: Order; result: PaymentResult }) {
  const styles = useStyles();
  const translation = useTranslation();
  const { t, formatMoney } = translation;

  return (
    <Panel gap="xl" justify="center" style={styles.panel}>
      <Column accessible role="status" align="center" gap="sm">
        <IconCircle isLarge {...APPEARANCE_BY_RESULT[result]} />
        <Text variant="title" align="center">
          {t(`checkout.pay.result.${result}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`checkout.pay.result.${result}.message`)}
        </Text>
      </Column>
      <Column gap="sm">
        <Column gap="sm" style={styles.receipt}>
          <AmountRow label={t('checkout.pay.reference')} amount={order.reference} />
          {result === 'paid' && (
            <AmountRow label={t('checkout.delivery.title')} amount={formatSlot(order, translation)} />
          )}
          <AmountRow isTotal label={t('common.total')} amount={formatMoney(order.totalSen)} />
        </Column>
        <PaymentNotices order={order} />
      </Column>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 1 },
  receipt: { padding: spacing.lg, borderRadius: radii.option, backgroundColor: colors.field },
}));
