import { getBalanceDueSen, type Order } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { Button, Column, Text } from '../ui';
import { useStatusMove } from './useStatusMove';

/** Delivers a cash order, with or without its cash, in one step. */
export function CashForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const { t, formatMoney } = useTranslation();
  const { submit, isSubmitting } = useStatusMove(onDone);
  const [isCashChosen, setIsCashChosen] = useState(true);

  function getButtonProps(isCashCollected: boolean) {
    return {
      isLoading: isSubmitting && isCashChosen === isCashCollected,
      isDisabled: isSubmitting && isCashChosen !== isCashCollected,
      onPress() {
        setIsCashChosen(isCashCollected);
        void submit(order, { toStatus: 'delivered', isCashCollected });
      },
    };
  }

  return (
    <>
      <Column accessible align="center" gap="xs">
        <Text color="textSecondary">{t('staffOrders.cash.toCollect')}</Text>
        <Text variant="display">{formatMoney(getBalanceDueSen(order))}</Text>
      </Column>
      <Column gap="sm">
        <Button label={t('staffOrders.cash.collected')} {...getButtonProps(true)} />
        <Button label={t('staffOrders.cash.notCollected')} variant="secondary" {...getButtonProps(false)} />
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t('staffOrders.cash.hint')}
      </Text>
    </>
  );
}
