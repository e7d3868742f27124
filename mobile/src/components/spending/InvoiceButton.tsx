import { isPackedStatus, type Order } from '@petik/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Button, showToast, useFailureToast } from '../ui';
import { convertToSharedFile } from './convertToSharedFile';

type InvoiceButtonProps = { order: Pick<Order, 'id' | 'status'> } & Pick<
  ComponentProps<typeof Button>,
  'size' | 'isFlexible'
>;

/** Shares the order's PDF invoice in the app's language. Renders nothing until the order is packed. */
export function InvoiceButton({ order, ...buttonProps }: InvoiceButtonProps) {
  const { t, locale } = useTranslation();
  const { callFunction, shareFile } = useServices();
  const showFailureToast = useFailureToast();
  const { submit, isSubmitting } = useMutation(
    async () => {
      const result = await callFunction('exportInvoice', { orderId: order.id, locale });
      if (result.kind === 'ok') await shareFile(convertToSharedFile(result));
      return result;
    },
    (result) => {
      if (result.kind === 'notFound') showFailureToast(result);
      if (result.kind === 'notPacked') showToast({ message: t('spending.invoice.notPacked'), tone: 'error' });
    },
  );

  if (!isPackedStatus(order.status)) return null;
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon={FileText}
      label={t('spending.invoice.share')}
      isLoading={isSubmitting}
      onPress={() => void submit()}
    />
  );
}
