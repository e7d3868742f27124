import { calculateWholesaleSavingSen, getBalanceDueSen, getRefundDueSen } from '@petik/domain';

import { PAYMENT_METHOD_LABELS } from '../documentLabels';
import type { InvoiceContext } from './invoiceContext';
import { COLORS, CORNER_RADIUS, INSET, LEFT, RIGHT, STYLES } from './invoiceTheme';
import { type Block, layOutRow, stackBlocks, type TextStyle } from './textLayout';

const TOTALS_WIDTH = 270;
const TOTALS_X = RIGHT - TOTALS_WIDTH;
const AMOUNT_WIDTH = 130;

function layOutAmounts({ document, order, getLabel, formatMoney }: InvoiceContext): Block {
  function layOutAmount(
    label: string,
    amountSen: number,
    style: TextStyle = STYLES.body,
    padding = 3,
  ): Block {
    const labelCell = { x: TOTALS_X + INSET, width: TOTALS_WIDTH - AMOUNT_WIDTH - 2 * INSET };
    const amountCell = { x: RIGHT - INSET - AMOUNT_WIDTH, width: AMOUNT_WIDTH, align: 'right' as const };
    const cells = [
      { ...labelCell, paragraphs: [{ text: label, style }] },
      { ...amountCell, paragraphs: [{ text: formatMoney(amountSen), style }] },
    ];
    return layOutRow(document, cells, padding);
  }

  const totalRow = layOutAmount(
    getLabel('total'),
    order.totalSen,
    { ...STYLES.heading, color: COLORS.successText },
    8,
  );
  const highlightedTotalRow: Block = {
    height: totalRow.height,
    draw(top) {
      document
        .roundedRect(TOTALS_X, top, TOTALS_WIDTH, totalRow.height, CORNER_RADIUS)
        .fill(COLORS.successBackground);
      totalRow.draw(top);
    },
  };
  const refundDueSen = getRefundDueSen(order);
  const chargeRows = [
    layOutAmount(getLabel('subtotal'), order.subtotalSen),
    layOutAmount(getLabel('deliveryFee'), order.deliveryFeeSen),
  ];
  const paymentRows = [
    layOutAmount(getLabel('paid'), order.paidSen),
    ...(order.refundedSen > 0 ? [layOutAmount(getLabel('refunded'), order.refundedSen)] : []),
    refundDueSen > 0
      ? layOutAmount(getLabel('refundDue'), refundDueSen, STYLES.bodyBold)
      : layOutAmount(getLabel('balanceDue'), getBalanceDueSen(order), STYLES.bodyBold),
  ];
  return stackBlocks([stackBlocks(chargeRows), highlightedTotalRow, stackBlocks(paymentRows)], 4);
}

function layOutPaymentNotes({
  document,
  order,
  settings,
  locale,
  getLabel,
  formatMoney,
}: InvoiceContext): Block {
  const { bankAccount } = settings;
  const savingSen = calculateWholesaleSavingSen(order.lines);
  const notes = [
    { label: getLabel('paymentMethod'), texts: [PAYMENT_METHOD_LABELS[order.paymentMethod][locale]] },
  ];
  if (bankAccount && getBalanceDueSen(order) > 0) {
    const texts = [bankAccount.accountName, `${bankAccount.bankName} ${bankAccount.accountNumber}`];
    notes.push({ label: getLabel('bankAccount'), texts });
  }
  if (savingSen > 0) notes.push({ label: getLabel('wholesaleSaving'), texts: [formatMoney(savingSen)] });

  const rows = notes.map(({ label, texts }) => {
    const paragraphs = [
      { text: label, style: STYLES.caption },
      ...texts.map((text) => ({ text, style: STYLES.body })),
    ];
    return layOutRow(document, [{ x: LEFT + INSET, width: TOTALS_X - LEFT - 2 * INSET, paragraphs }], 3);
  });
  return stackBlocks(rows, 2);
}

/** The amounts on the right, beside the way to pay. */
export function layOutTotals(context: InvoiceContext): Block {
  const columns = [layOutPaymentNotes(context), layOutAmounts(context)];
  return {
    height: Math.max(...columns.map(({ height }) => height)),
    draw: (top) => columns.forEach((column) => column.draw(top)),
  };
}
