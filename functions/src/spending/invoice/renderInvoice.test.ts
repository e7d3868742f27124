import { type Locale, MAX_ORDER_LINE_COUNT, type Order } from '@petik/domain';
import { buildOrder, buildOrderLine, buildShopSettings } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { readPdfPages } from '../../../test/support/readPdfPages';
import { splitFontRuns } from './fonts';
import { renderInvoice } from './renderInvoice';

async function renderPages(fields: Partial<Order>, locale: Locale = 'en'): Promise<string[]> {
  const settings = buildShopSettings({ shopName: 'Kedai Contoh', regNo: '202601000000' });
  const order = buildOrder({ status: 'packed', ...fields });
  return readPdfPages(await renderInvoice({ order, settings, invoiceDate: '2027-01-12', locale }));
}

const buildNamedLine = (name: string) => buildOrderLine({ nameSnapshot: { en: name } });
const buildLines = (lineCount: number) =>
  Array.from({ length: lineCount }, (_, index) => buildNamedLine(`Product-${index + 1}`));

describe('renderInvoice', () => {
  it('names the shop and the buyer with their registration numbers', async () => {
    const buyer = {
      name: 'Test Chef',
      phone: '+60123456789',
      companyName: 'Restoran Contoh',
      regNo: '1312525-A',
    };

    const [pageText] = await renderPages({ buyer });

    expect(pageText).toContain('Kedai Contoh Reg. no. 202601000000');
    expect(pageText).toContain('Restoran Contoh Reg. no. 1312525-A Test Chef 012-345 6789');
  });

  it('charges the packed quantity and shows the refund due', async () => {
    const lines = [buildOrderLine({ qty: 10, packedQty: 9.6, unitPriceSen: 280 })];

    const [pageText] = await renderPages({ lines, paymentStatus: 'paid', paidSen: 3600 });

    expect(pageText).toContain('Short supply. Ordered: 10 9.6 kg 2.80 26.88');
    expect(pageText).toContain('Total RM 34.88 Amount paid RM 36.00 Refund due RM 1.12');
  });

  it.each([
    ['en', 'Balance due RM 43.00', 'This is not a MyInvois e-Invoice.'],
    ['zh', '应付余额 RM 43.00', '并非 MyInvois 电子发票。'],
    ['ms', 'Baki perlu dibayar RM 43.00', 'Ini bukan e-Invois MyInvois.'],
  ] as const)(
    'states the balance and that it is no e-invoice in %s',
    async (locale, balanceText, noticeText) => {
      const [pageText] = await renderPages({}, locale);

      expect(pageText).toContain(balanceText);
      expect(pageText).toContain(noticeText);
    },
  );

  it('prints each line of the longest order once, with a table header and number on every page', async () => {
    const lines = buildLines(MAX_ORDER_LINE_COUNT);

    const pageTexts = await renderPages({ lines });

    expect(pageTexts.join(' ').match(/Product-\d+/g)).toEqual(
      lines.map(({ nameSnapshot }) => nameSnapshot.en),
    );
    expect(pageTexts.length).toBeGreaterThan(1);
    for (const [pageIndex, pageText] of pageTexts.entries()) {
      expect(pageText).toContain('Item Quantity Unit');
      expect(pageText).toContain(`PK7M4Q2X · ${pageIndex + 1} / ${pageTexts.length}`);
    }
  });

  it('moves the last line to the page of the totals', async () => {
    const pageTexts = await renderPages({ lines: buildLines(22) });

    expect(pageTexts[1]).toMatch(/Amount \(RM\) 22 Product-22 .* Subtotal/);
  });

  it('wraps a name without spaces instead of cutting it', async () => {
    const [pageText] = await renderPages({ lines: [buildNamedLine('W'.repeat(100))] });

    expect(pageText?.match(/W{2,}/g)?.join('')).toHaveLength(100);
  });

  it('prints Chinese names on an English invoice', async () => {
    const [pageText] = await renderPages({ lines: [buildNamedLine('Sawi 菜心 蘿蔔')] });

    expect(pageText).toContain('Sawi 菜心 蘿蔔');
  });

  it.each(['கத்தரிக்காய்', 'كداي ماکن', 'ผักบุ้ง', '배추', 'भिंडी', 'বেগুন', 'ခရမ်းသီး', 'Rau muống'])(
    'has a font for %s',
    async (name) => {
      const [pageText] = await renderPages({ lines: [buildNamedLine(name)] });

      expect(pageText).not.toContain('□');
    },
  );

  it('marks a character that no font has, and drops emoji', async () => {
    const [pageText] = await renderPages({ lines: [buildNamedLine('Sawi 🥬 ሰ')] });

    expect(pageText).toContain('Sawi □');
  });

  it('names a deleted account as such', async () => {
    const [pageText] = await renderPages({ userId: null, buyer: null, addressSnapshot: null });

    expect(pageText).toContain('Bill to Deleted account');
  });
});

describe('splitFontRuns', () => {
  it('keeps consecutive Jawi words in one run', () => {
    const runs = splitFontRuns('Restoran كداي ماکن Sdn Bhd', 'regular');

    expect(runs.map(({ text }) => text)).toEqual(['Restoran ', 'كداي ماکن', ' Sdn Bhd']);
  });
});
