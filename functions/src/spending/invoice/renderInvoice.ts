import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { LABELS } from '../documentLabels';
import { createInvoiceContext, type InvoiceContext, type InvoiceInput } from './invoiceContext';
import { CONTENT_WIDTH, INSET, LEFT, PAGE, SECTION_GAP, STYLES } from './invoiceTheme';
import { layOutHeader } from './layOutHeader';
import { layOutLine, layOutTableHeader } from './layOutLines';
import { layOutTotals } from './layOutTotals';
import { layOutRow, stackBlocks } from './textLayout';

/** Every page repeats the table header, and the totals share a page with the last line. */
function drawPages(context: InvoiceContext): void {
  const { document, order } = context;
  const tableHeader = layOutTableHeader(context);
  const rows = order.lines.map((line, index) => layOutLine(context, line, index + 1));
  const lastRowWithTotals = stackBlocks([...rows.slice(-1), layOutTotals(context)], INSET);

  const firstBlock = stackBlocks([layOutHeader(context), tableHeader], SECTION_GAP);
  let top = PAGE.top;
  for (const block of [firstBlock, ...rows.slice(0, -1), lastRowWithTotals]) {
    if (top + block.height > PAGE.bottom) {
      document.addPage();
      tableHeader.draw(PAGE.top);
      top = PAGE.top + tableHeader.height;
    }
    block.draw(top);
    top += block.height;
  }
}

function drawFooters({ document, order, getLabel }: InvoiceContext): void {
  const { count: pageCount } = document.bufferedPageRange();
  const footerArea = { x: LEFT, width: CONTENT_WIDTH };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageText = `${order.reference} · ${pageIndex + 1} / ${pageCount}`;
    document.switchToPage(pageIndex);
    layOutRow(document, [
      { ...footerArea, paragraphs: [{ text: getLabel('notEInvoice'), style: STYLES.caption }] },
      { ...footerArea, align: 'right', paragraphs: [{ text: pageText, style: STYLES.caption }] },
    ]).draw(PAGE.footerTop);
  }
}

export function renderInvoice(input: InvoiceInput): Promise<Buffer> {
  const { order, settings, locale } = input;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    bufferPages: true,
    lang: locale,
    info: { Title: `${LABELS.invoice[locale]} ${order.reference}`, Author: settings.shopName },
  });
  const context = createInvoiceContext(document, input);
  drawPages(context);
  drawFooters(context);
  document.end();
  return buffer(document);
}
