import { getMalaysiaDate, type Locale, type Order, type ShopSettings } from '@petik/domain';

import { LABELS } from '../documentLabels';

export interface InvoiceInput {
  order: Order;
  settings: ShopSettings;
  invoiceDate: string;
  locale: Locale;
}

export type InvoiceContext = ReturnType<typeof createInvoiceContext>;

/** Returns what every section needs: the input, the document, and the labels and formats of `locale`. */
export function createInvoiceContext(document: PDFKit.PDFDocument, input: InvoiceInput) {
  const languageTag = `${input.locale}-MY`;
  const dateFormat = new Intl.DateTimeFormat(languageTag, { dateStyle: 'long', timeZone: 'UTC' });
  const qtyFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
  const amountFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });
  const formatAmount = (amountSen: number) => amountFormat.format(amountSen / 100);

  return {
    ...input,
    document,
    orderDate: getMalaysiaDate(input.order.createdAt),
    getLabel: (key: keyof typeof LABELS) => LABELS[key][input.locale],
    /** `date` is `YYYY-MM-DD`. */
    formatDate: (date: string) => dateFormat.format(new Date(date)),
    formatQty: (qty: number) => qtyFormat.format(qty),
    formatAmount,
    formatMoney: (amountSen: number) => `RM ${formatAmount(amountSen)}`,
  };
}
