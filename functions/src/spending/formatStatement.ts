import {
  calculateWholesaleSavingSen,
  formatSenAsDecimal,
  getLocalizedText,
  getSuppliedQty,
  type Locale,
  type Order,
  sumSen,
} from '@petik/domain';
import Papa from 'papaparse';

import { UNIT_LABELS } from '../core/unitLabels';
import { LABELS, PAYMENT_METHOD_LABELS, PAYMENT_STATUS_LABELS } from './documentLabels';

const COLUMNS = [
  'deliveryDate',
  'reference',
  'item',
  'qty',
  'unitPrice',
  'amount',
  'saving',
  'paymentMethod',
  'paymentStatus',
  'deliveryAddress',
] as const;

type StatementRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Papa Parse's own pattern misses text with a line break, leading spaces and the full-width signs. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** A typed name never fills a cell alone, because Excel would read `007` as a number and `1-2` as a date. */
function listOrderRows(order: Order, locale: Locale): StatementRow[] {
  const address = order.addressSnapshot;
  const orderCells = {
    deliveryDate: order.slotDate,
    reference: order.reference,
    paymentMethod: PAYMENT_METHOD_LABELS[order.paymentMethod][locale],
    paymentStatus: PAYMENT_STATUS_LABELS[order.paymentStatus][locale],
    deliveryAddress: address
      ? `${address.label} (${address.line1}, ${address.postcode} ${address.city})`
      : '',
  };
  const lineRows = order.lines.map((line) => ({
    ...orderCells,
    item: `${getLocalizedText(line.nameSnapshot, locale)} (${UNIT_LABELS[line.unit][locale]})`,
    qty: getSuppliedQty(line),
    unitPrice: formatSenAsDecimal(line.unitPriceSen),
    amount: formatSenAsDecimal(line.lineTotalSen),
    saving: formatSenAsDecimal(calculateWholesaleSavingSen([line])),
  }));
  const feeRow = {
    ...orderCells,
    item: LABELS.deliveryFee[locale],
    amount: formatSenAsDecimal(order.deliveryFeeSen),
  };
  return order.deliveryFeeSen > 0 ? [...lineRows, feeRow] : lineRows;
}

/** Returns CSV with a row per line and delivery fee, then the total. Excel needs the BOM to read it as UTF-8. */
export function formatStatement(orders: Order[], locale: Locale): string {
  const totalRow: StatementRow = {
    item: LABELS.total[locale],
    amount: formatSenAsDecimal(sumSen(orders.map(({ totalSen }) => totalSen))),
    saving: formatSenAsDecimal(calculateWholesaleSavingSen(orders.flatMap(({ lines }) => lines))),
  };
  const rows = [...orders.flatMap((order) => listOrderRows(order, locale)), totalRow];
  const table = {
    fields: COLUMNS.map((column) => LABELS[column][locale]),
    data: rows.map((row) => COLUMNS.map((column) => row[column] ?? '')),
  };
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
