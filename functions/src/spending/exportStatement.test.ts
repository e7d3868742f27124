import type { Locale, Order } from '@petik/domain';
import { buildAddress, buildOrder, buildOrderLine } from '@petik/domain/testing';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';
import { formatStatement } from './formatStatement';

function parseStatement(orders: Order[], locale: Locale = 'en') {
  return Papa.parse<Record<string, string>>(formatStatement(orders, locale), { header: true }).data;
}

const buildOrderWithName = (name: string) =>
  buildOrder({ lines: [buildOrderLine({ nameSnapshot: { en: name } })] });

describe('formatStatement', () => {
  it('lists the packed lines, the delivery fee and their total', () => {
    const line = buildOrderLine({
      nameSnapshot: { en: 'Tomato' },
      qty: 10,
      packedQty: 9.6,
      unitPriceSen: 280,
    });

    expect(parseStatement([buildOrder({ lines: [line], deliveryFeeSen: 800 })])).toMatchObject([
      {
        Item: 'Tomato (kg)',
        Quantity: '9.6',
        'Price (RM)': '2.80',
        'Amount (RM)': '26.88',
        'Saved (RM)': '6.72',
      },
      { Item: 'Delivery', 'Order reference': 'PK7M4Q2X', 'Amount (RM)': '8.00' },
      { Item: 'Total', 'Amount (RM)': '34.88', 'Saved (RM)': '6.72' },
    ]);
  });

  it.each(['=1+1', '+60 mix', '-5 mix', '@home', '=1+1\nsecond line', '＝1+1'])(
    'keeps the product name %j from being a formula',
    (name) => {
      expect(parseStatement([buildOrderWithName(name)])[0]?.Item).toBe(`'${name} (kg)`);
    },
  );

  it('keeps an address label from being a formula', () => {
    const order = buildOrder({ addressSnapshot: buildAddress({ label: '=1+1' }) });

    expect(parseStatement([order])[0]?.['Deliver to']).toMatch(/^'=1\+1 \(/);
  });

  it('keeps commas, quotes and line breaks inside their cell', () => {
    expect(parseStatement([buildOrderWithName('Sawi, "A"\n菜心')])[0]?.Item).toBe('Sawi, "A"\n菜心 (kg)');
  });
});

describe('exportStatement', () => {
  async function exportJanuary(orderFields: Partial<Order>[], locale: Locale) {
    const { database, addUser, callFunction } = await createTestBackend();
    const buyer = await addUser();
    await Promise.all(
      orderFields.map((fields) => database.orders.add(buildOrder({ userId: buyer.uid, ...fields }))),
    );
    const result = await callFunction('exportStatement', { month: '2027-01', locale }, buyer);
    return { result, bytes: Buffer.from(result.kind === 'ok' ? result.base64 : '', 'base64') };
  }

  it('writes UTF-8 with the byte order mark that Excel needs for Chinese', async () => {
    const { bytes } = await exportJanuary([{}], 'zh');

    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(bytes.subarray(3).toString()).toMatch(/^送货日期,订单编号,.*\r\n2027-01-12,PK7M4Q2X,/);
  });

  it("holds the caller's counted orders of the month, oldest first", async () => {
    const { bytes } = await exportJanuary(
      [
        { reference: 'PKSECOND', slotDate: '2027-01-31' },
        { reference: 'PKFIRST', slotDate: '2027-01-01' },
        { reference: 'PKCANCELLED', status: 'cancelled' },
        { reference: 'PKFEBRUARY', slotDate: '2027-02-01' },
        { reference: 'PKOTHER', userId: 'another-buyer' },
      ],
      'en',
    );

    expect([...new Set(bytes.toString().match(/PK\w+/g))]).toEqual(['PKFIRST', 'PKSECOND']);
  });

  it('returns noOrders for a month without orders', async () => {
    expect((await exportJanuary([], 'en')).result).toEqual({ kind: 'noOrders' });
  });
});
