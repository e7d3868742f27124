import { getLocalizedText, getSuppliedQty, type OrderLine } from '@petik/domain';

import { UNIT_LABELS } from '../../core/unitLabels';
import type { InvoiceContext } from './invoiceContext';
import { COLORS, CONTENT_WIDTH, INSET, LEFT, RIGHT, STYLES } from './invoiceTheme';
import { type Block, type Cell, layOutRow } from './textLayout';

const ROW_PADDING = 3;

/** The widths hold the largest quantity, price and amount that an order allows. */
const COLUMNS = {
  number: { x: LEFT + INSET, width: 22 },
  item: { x: LEFT + 36, width: 180 },
  qty: { x: LEFT + 220, width: 56, align: 'right' },
  unit: { x: LEFT + 284, width: 44 },
  unitPrice: { x: LEFT + 330, width: 64, align: 'right' },
  amount: { x: RIGHT - INSET - 96, width: 96, align: 'right' },
} satisfies Record<string, Omit<Cell, 'paragraphs'>>;

export function layOutTableHeader({ document, getLabel }: InvoiceContext): Block {
  const cells = (['item', 'qty', 'unit', 'unitPrice', 'amount'] as const).map((column) => ({
    ...COLUMNS[column],
    paragraphs: [{ text: getLabel(column), style: STYLES.tableHeader }],
  }));
  const row = layOutRow(document, cells, ROW_PADDING + 2);
  return {
    height: row.height,
    draw(top) {
      document.roundedRect(LEFT, top, CONTENT_WIDTH, row.height, 6).fill(COLORS.brand);
      row.draw(top);
    },
  };
}

export function layOutLine(context: InvoiceContext, line: OrderLine, lineNumber: number): Block {
  const { document, locale, getLabel, formatQty, formatAmount } = context;
  const shortSupplyText = line.packedQty === null ? '' : `${getLabel('orderedQty')} ${formatQty(line.qty)}`;
  // Without the sign, 8 packs would read as `8 500 g`.
  const unitText = `${line.unit === 'g500' ? '× ' : ''}${UNIT_LABELS[line.unit][locale]}`;
  const cells: Cell[] = [
    { ...COLUMNS.number, paragraphs: [{ text: String(lineNumber), style: STYLES.secondary }] },
    {
      ...COLUMNS.item,
      paragraphs: [
        { text: getLocalizedText(line.nameSnapshot, locale), style: STYLES.body },
        { text: shortSupplyText, style: STYLES.notice },
      ],
    },
    { ...COLUMNS.qty, paragraphs: [{ text: formatQty(getSuppliedQty(line)), style: STYLES.body }] },
    { ...COLUMNS.unit, paragraphs: [{ text: unitText, style: STYLES.secondary }] },
    { ...COLUMNS.unitPrice, paragraphs: [{ text: formatAmount(line.unitPriceSen), style: STYLES.body }] },
    { ...COLUMNS.amount, paragraphs: [{ text: formatAmount(line.lineTotalSen), style: STYLES.bodyBold }] },
  ];
  const row = layOutRow(document, cells, ROW_PADDING);
  return {
    height: row.height,
    draw(top) {
      row.draw(top);
      const bottom = top + row.height;
      document.moveTo(LEFT, bottom).lineTo(RIGHT, bottom).lineWidth(0.5).stroke(COLORS.border);
    },
  };
}
