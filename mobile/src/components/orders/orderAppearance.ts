import type { OrderStatus, PaymentStatus } from '@petik/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const ICON_BY_STATUS: Record<OrderStatus, IconComponent> = {
  placed: ReceiptText,
  scheduled: CalendarCheck,
  confirmed: ClipboardCheck,
  packed: Package,
  out_for_delivery: Truck,
  delivered: CircleCheck,
  cancelled: X,
};

export const TONE_BY_PAYMENT_STATUS: Record<PaymentStatus, Tone> = {
  unpaid: 'neutral',
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
};
