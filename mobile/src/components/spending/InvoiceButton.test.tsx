import type { CallableResult, OrderStatus } from '@petik/domain';
import { buildOrder } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { InvoiceButton } from './InvoiceButton';

const INVOICE = {
  kind: 'ok',
  fileName: 'invoice.pdf',
  mimeType: 'application/pdf',
  base64: 'JVBERg==',
} as const;

function renderButton(status: OrderStatus, result: CallableResult<'exportInvoice'> = INVOICE) {
  return renderScreen(() => <InvoiceButton order={buildOrder({ id: 'a', status })} />, {
    functions: { exportInvoice: () => result },
  });
}

describe('InvoiceButton', () => {
  it.each(['placed', 'scheduled', 'confirmed', 'cancelled'] as const)(
    'is absent for a %s order',
    async (status) => {
      await renderButton(status);

      expect(screen.queryByRole('button')).toBeNull();
    },
  );

  it('shares the PDF of a packed order', async () => {
    const { user, services } = await renderButton('packed');

    await user.press(screen.getByRole('button', { name: 'Invoice' }));

    expect(services.callFunction).toHaveBeenCalledWith('exportInvoice', { orderId: 'a', locale: 'en' });
    expect(services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'invoice.pdf', content: 'JVBERg==' }),
    );
  });

  it('explains that an order cancelled meanwhile has no invoice', async () => {
    const { user, services } = await renderButton('packed', { kind: 'notPacked' });

    await user.press(screen.getByRole('button', { name: 'Invoice' }));

    expect(await screen.findByText('This order has no invoice.')).toBeOnTheScreen();
    expect(services.shareFile).not.toHaveBeenCalled();
  });
});
