import { formatPhoneNumber } from '@petik/domain';

import { PAYMENT_STATUS_LABELS } from '../documentLabels';
import type { InvoiceContext } from './invoiceContext';
import {
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  INSET,
  LEFT,
  RIGHT,
  SECTION_GAP,
  STYLES,
} from './invoiceTheme';
import { type Block, type Cell, layOutRow, type Paragraph, stackBlocks } from './textLayout';

const LOGO_SIZE = 46;
const TITLE_WIDTH = 130;
const PARTY_WIDTH = 174;
const TOTAL_WIDTH = 116;
/** The leaf of the app icon, in a 100 by 100 box. */
const LOGO_PATH =
  'M20 88V50C20 24 38 9 62 9h20a3 3 0 0 1 3 3v16c0 25-17 42-42 42h-9v18a7 7 0 0 1-14 0z' +
  'M35.2 55.3a2.5 2.5 0 0 0 3.6 3.4C47 49 57 39 68 26c-13 8-24 18-32.8 29.3z';

function drawLogo(document: PDFKit.PDFDocument, top: number): void {
  const padding = LOGO_SIZE / 5;
  document.roundedRect(LEFT, top, LOGO_SIZE, LOGO_SIZE, CORNER_RADIUS).fill(COLORS.brand);
  document
    .save()
    .translate(LEFT + padding, top + padding)
    .scale((LOGO_SIZE - 2 * padding) / 100);
  document.path(LOGO_PATH).fill(COLORS.onBrand, 'even-odd');
  document.circle(56, 86, 9).fill(COLORS.accent).restore();
}

function divideIntoColumns(columns: Paragraph[][]): Cell[] {
  const columnWidth = (CONTENT_WIDTH - INSET) / columns.length;
  return columns.map((paragraphs, index) => ({
    x: LEFT + INSET + index * columnWidth,
    width: columnWidth - INSET,
    paragraphs,
  }));
}

function formatRegNo({ getLabel }: InvoiceContext, regNo: string | null): string {
  return regNo ? `${getLabel('regNo')} ${regNo}` : '';
}

function layOutTitle(context: InvoiceContext): Block {
  const { document, order, settings, getLabel } = context;
  const shopX = LEFT + LOGO_SIZE + INSET;
  const contactText = [formatPhoneNumber(settings.phone), settings.email].filter(Boolean).join(' · ');
  const shopDetails = [formatRegNo(context, settings.regNo), settings.address, contactText];
  const row = layOutRow(document, [
    {
      x: shopX,
      width: RIGHT - TITLE_WIDTH - shopX,
      paragraphs: [
        { text: settings.shopName, style: STYLES.heading },
        ...shopDetails.map((text) => ({ text, style: STYLES.secondary })),
      ],
    },
    {
      x: RIGHT - TITLE_WIDTH,
      width: TITLE_WIDTH,
      align: 'right',
      paragraphs: [
        { text: getLabel('invoice'), style: STYLES.title },
        { text: order.reference, style: { ...STYLES.heading, color: COLORS.successText } },
      ],
    },
  ]);
  return {
    height: row.height,
    draw(top) {
      drawLogo(document, top);
      row.draw(top);
    },
  };
}

function layOutFacts(context: InvoiceContext): Block {
  const { document, order, locale, getLabel, formatDate } = context;
  const statusColor = order.paymentStatus === 'paid' ? COLORS.successText : COLORS.accentText;
  const facts = [
    { label: getLabel('invoiceDate'), text: formatDate(context.invoiceDate) },
    { label: getLabel('orderDate'), text: formatDate(context.orderDate) },
    { label: getLabel('deliveryDate'), text: formatDate(order.slotDate) },
    {
      label: getLabel('paymentStatus'),
      text: PAYMENT_STATUS_LABELS[order.paymentStatus][locale],
      color: statusColor,
    },
  ];
  const columns = facts.map(({ label, text, color = COLORS.text }) => [
    { text: label, style: STYLES.caption },
    { text, style: { ...STYLES.bodyBold, color } },
  ]);
  const row = layOutRow(document, divideIntoColumns(columns), 9);
  return {
    height: row.height,
    draw(top) {
      document.roundedRect(LEFT, top, CONTENT_WIDTH, row.height, CORNER_RADIUS).fill(COLORS.field);
      row.draw(top);
    },
  };
}

function listPartyParagraphs(label: string, [name = '', ...details]: string[]): Paragraph[] {
  return [
    { text: label, style: STYLES.caption },
    { text: name, style: STYLES.bodyBold },
    ...details.map((text) => ({ text, style: STYLES.body })),
  ];
}

function layOutBuyerAndTotal(context: InvoiceContext): Block {
  const { document, order, getLabel } = context;
  const { buyer, addressSnapshot: address } = order;
  const buyerTexts = buyer
    ? [buyer.companyName ?? '', formatRegNo(context, buyer.regNo), buyer.name, formatPhoneNumber(buyer.phone)]
    : [getLabel('deletedBuyer')];
  const addressTexts = address && [
    address.label,
    address.line1,
    `${address.postcode} ${address.city}, ${address.state}`,
  ];
  const totalParagraphs = [
    { text: getLabel('total'), style: STYLES.caption },
    { text: context.formatMoney(order.totalSen), style: STYLES.heading },
  ];
  return layOutRow(document, [
    {
      x: LEFT + INSET,
      width: PARTY_WIDTH,
      paragraphs: listPartyParagraphs(getLabel('buyer'), buyerTexts.filter(Boolean)),
    },
    {
      x: LEFT + 2 * INSET + PARTY_WIDTH,
      width: PARTY_WIDTH,
      paragraphs: addressTexts ? listPartyParagraphs(getLabel('deliveryAddress'), addressTexts) : [],
    },
    { x: RIGHT - INSET - TOTAL_WIDTH, width: TOTAL_WIDTH, align: 'right', paragraphs: totalParagraphs },
  ]);
}

/** The top of the first page: shop, title, dates, payment status, buyer, address and total. */
export function layOutHeader(context: InvoiceContext): Block {
  return stackBlocks([layOutTitle(context), layOutFacts(context), layOutBuyerAndTotal(context)], SECTION_GAP);
}
