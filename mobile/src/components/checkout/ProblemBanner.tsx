import { MAX_NOTE_LENGTH, SAME_DAY_CUTOFF_TIME } from '@petik/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';

import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import { formatSlot } from '../orders/orderTexts';
import { Banner } from '../ui';
import type { FormProblem } from './checkoutValues';
import { findReplacementSlot } from './slotChoices';
import type { CheckoutForm } from './useCheckoutForm';

type Props = { problem: FormProblem; form: CheckoutForm; onChangeAddress(): void };

/** Says what stops the order, with the next step beside it. */
export function ProblemBanner({ problem, form, onChangeAddress }: Props) {
  const translation = useTranslation();
  const { t, formatMoney, formatTimeOfDay } = translation;
  const openTab = useOpenTab();

  function createReplacementAction() {
    const slot = form.values.slot && findReplacementSlot(form.values.slot, form.slotContext);
    if (!slot) return undefined;
    return {
      label: formatSlot(slot, translation, form.slotContext.nowMs),
      onPress: () => form.setSlot(slot),
    };
  }

  function describeProblem(): ComponentProps<typeof Banner> {
    switch (problem.kind) {
      case 'offline':
        return { message: t('checkout.problem.offline'), icon: WifiOff };
      case 'noAddress':
        return {
          tone: 'neutral',
          message: t('checkout.problem.noAddress'),
          action: { label: t('common.actions.add'), onPress: onChangeAddress },
        };
      case 'areaNotServed':
        return {
          message: t('catalog.address.notServed'),
          action: { label: t('common.actions.change'), onPress: onChangeAddress },
        };
      case 'slotUnavailable':
        return {
          message:
            problem.slotProblem === 'pastCutoff'
              ? t('checkout.problem.slot.pastCutoff', { time: formatTimeOfDay(SAME_DAY_CUTOFF_TIME) })
              : t(`checkout.problem.slot.${problem.slotProblem}`),
          action: createReplacementAction(),
        };
      case 'deliveryFeeChanged':
        return {
          message: t('checkout.problem.deliveryFeeChanged', {
            fee: formatMoney(problem.currentDeliveryFeeSen),
          }),
          action: {
            label: t('cart.price.accept'),
            onPress: () => form.acceptDeliveryFee(problem.currentDeliveryFeeSen),
          },
        };
      case 'tooManyUnpaidOrders':
        return {
          message: t('checkout.problem.tooManyUnpaidOrders', { limit: problem.maxOrderCount }),
          action: { label: t('checkout.problem.viewOrders'), onPress: () => openTab('Orders') },
        };
      case 'invalidNote':
        return { message: t('checkout.problem.invalidNote', { limit: MAX_NOTE_LENGTH }) };
      default:
        return { message: t(`checkout.problem.${problem.kind}`) };
    }
  }

  return <Banner tone="warning" {...describeProblem()} />;
}
