import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildSeedProducts } from '../../../dev/evaluation/buildSeedProducts';
import { buildSearchIndex } from '../search';
import { parseOrderList } from './parseOrderList';

const products = await buildSeedProducts();
const searchIndex = buildSearchIndex(products);

function parseList(listText: string, savedProductIdByName?: Record<string, string>) {
  return parseOrderList({ listText, searchIndex, products, savedProductIdByName });
}

describe('a certain product and quantity', () => {
  it.each([
    ['1. kangkong 10kg', 'kangkung', 10],
    ['- 2.5 kg tomato', 'tomato', 2.5],
    ['菜心五公斤', 'choy-sum', 5],
    ['小白菜 两公斤', 'siew-pak-choy', 2],
    ['timun 1 1/2 kg', 'cucumber', 1.5],
    ['timun 1,5kg', 'cucumber', 1.5],
    ['timun 1500g', 'cucumber', 1.5],
    ['carrot setengah kilo', 'carrot', 0.5],
    ['红萝卜 半公斤', 'carrot', 0.5],
    ['carrot ½kg', 'carrot', 0.5],
    ['halia 1kg', 'ginger', 2],
    ['serai seikat', 'lemongrass', 1],
    ['serai x1', 'lemongrass', 1],
    ['taugeh ２kg', 'bean-sprouts', 4],
    ['bendi 3', 'okra', 3],
    ['[10/01, 23:04] Kitchen: kailan 4kg', 'kailan', 4],
    ['2/3/27, 6:05 pm - Bar 2: limau nipis 1kg', 'lime', 2],
    ['carrot 1½kg', 'carrot', 1.5],
    ['② 苦瓜 2公斤', 'bitter-gourd', 2],
    ['2.peria 4kg', 'bitter-gourd', 4],
    ['peria, 4kg', 'bitter-gourd', 4],
    ['2x serai', 'lemongrass', 2],
    ['labu dua puluh lima kilo', 'pumpkin', 25],
    ['labu sekilo setengah', 'pumpkin', 1.5],
    ['bawang putih tiga suku kilo', 'garlic', 0.75],
    ['half a kilo of shallots please', 'shallot', 0.5],
    ['南瓜二十五公斤', 'pumpkin', 25],
    ['我要五百克四季豆', 'french-bean', 0.5],
    ['pumkin 3kg', 'pumpkin', 3],
    ['timon 3kg', 'cucumber', 3],
    ['limes 1kg', 'lime', 2],
  ])('reads %j as %s, %d', (line, productId, qty) => {
    expect(parseList(line)).toMatchObject([{ sourceText: line, matchStatus: 'matched', productId, qty }]);
  });

  it('returns text in brackets as the remark', () => {
    expect(parseList('timun 5kg (yg kecil)')).toMatchObject([
      { matchStatus: 'matched', productId: 'cucumber', qty: 5, remark: 'yg kecil' },
    ]);
  });

  it('keeps a comma inside a remark in one item', () => {
    expect(parseList('timun 5kg (lurus, segar)')).toMatchObject([{ qty: 5, remark: 'lurus, segar' }]);
  });

  it('splits a line of several items', () => {
    expect(parseList('kailan 4kg, tomato 2kg、serai 3 ikat')).toMatchObject([
      { sourceText: 'kailan 4kg', productId: 'kailan', qty: 4 },
      { sourceText: 'tomato 2kg', productId: 'tomato', qty: 2 },
      { sourceText: 'serai 3 ikat', productId: 'lemongrass', qty: 3 },
    ]);
  });
});

describe('an uncertain quantity', () => {
  it.each([
    ['kailan 3 ikat', 'kailan'],
    ['番茄 3斤', 'tomato'],
    ['tomato 3-4kg', 'tomato'],
    ['tomato', 'tomato'],
    ['cili merah RM5', 'red-chilli'],
    ['tomato 2kg @ 6.40', 'tomato'],
    ['4. tomato', 'tomato'],
    ['④tomato', 'tomato'],
    ['tomato 0kg', 'tomato'],
    ['tomato #2', 'tomato'],
    ['tomato 2²', 'tomato'],
    ['tomato 1.2kg', 'tomato'],
    ['tomato 1,000', 'tomato'],
    ['tomato .5kg', 'tomato'],
    ['tomato 12/1', 'tomato'],
    ['tomato 20000kg', 'tomato'],
    ['tomato 5kg (3kg)', 'tomato'],
    ['halia 700g', 'ginger'],
    ['halia 499.9g', 'ginger'],
    ['jagung 2kg', 'sweet-corn'],
  ])('asks for the quantity of %j', (line, productId) => {
    const [parsedLine] = parseList(line);

    expect(parsedLine).toMatchObject({ matchStatus: 'ambiguous', productId });
    expect(parsedLine?.qty).toBeUndefined();
  });
});

describe('an uncertain product', () => {
  it('offers every product that has the alias', () => {
    expect(parseList('capsicum 2kg')).toMatchObject([
      {
        matchStatus: 'ambiguous',
        candidateProductIds: ['green-capsicum', 'red-capsicum', 'yellow-capsicum'],
      },
    ]);
  });

  it.each([
    ['tak mau timun 2kg', 'cucumber'],
    ['x nak timun 2kg', 'cucumber'],
    ['timun 2kg x nak', 'cucumber'],
    ['timun 2kg (cancel)', 'cucumber'],
    ['~timun 2kg~', 'cucumber'],
    ['黄瓜不要 2公斤', 'cucumber'],
    ['tomato sauce 2kg', 'tomato'],
    ['cili (hijau) 2kg', 'green-chilli'],
  ])('asks before it takes %j as %s', (line, candidateProductId) => {
    const [parsedLine] = parseList(line);

    expect(parsedLine?.productId).toBeUndefined();
    expect(parsedLine?.candidateProductIds[0]).toBe(candidateProductId);
  });

  it.each(['ayam merah 2', 'daun salam 1', 'salak 2kg', 'tomato 2 t'])(
    'does not take %j as a typo',
    (line) => {
      expect(parseList(line)[0]?.productId).toBeUndefined();
    },
  );

  it('applies a negation to every item on its line', () => {
    expect(parseList('jangan hantar timun 2kg, tomato 1kg')).toMatchObject([
      { matchStatus: 'ambiguous' },
      { matchStatus: 'ambiguous' },
    ]);
  });

  it.each(['Boss esok hantar sebelum 9', 'ayam 2kg', '5kg', '---'])('leaves %j unmatched', (line) => {
    expect(parseList(line)).toMatchObject([
      { sourceText: line, matchStatus: 'unmatched', candidateProductIds: [] },
    ]);
  });
});

describe('saved choices', () => {
  it('matches the product that was saved under the nameKey', () => {
    const nameKey = parseList('capsicum 2kg')[0]?.nameKey ?? '';

    expect(parseList('Capsicum 3 kilo', { [nameKey]: 'red-capsicum' })).toMatchObject([
      { matchStatus: 'matched', productId: 'red-capsicum', qty: 3 },
    ]);
  });

  it('asks again when the saved product is no longer sold', () => {
    expect(parseList('capsicum 2kg', { capsicum: 'archived-product' })[0]?.candidateProductIds).toHaveLength(
      3,
    );
  });

  it('asks again when a remark describes another product', () => {
    expect(parseList('capsicum 2kg (yellow)', { capsicum: 'red-capsicum' })).toMatchObject([
      { matchStatus: 'ambiguous', candidateProductIds: ['yellow-capsicum', 'red-capsicum'] },
    ]);
  });

  it('gives no nameKey for a line with a negation', () => {
    expect(parseList('timun 2kg (cancel)')[0]?.nameKey).toBeNull();
  });
});

describe('any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom('timun', '菜心', 'capsicum', 'constructor', 'kg', 'ikat', '半', '½', 'dua ', 'RM', 'x'),
    fc.constantFrom(' ', ',', '、', '(', ')', '[', ']', '.', '/', '-', ':', '0', '1', '25', '1e9'),
  );
  const line = fc
    .array(fragment, { minLength: 1, maxLength: 12 })
    .map((fragments) => fragments.join('').replace(/[\r\n\u2028\u2029]/g, ''))
    .filter((text) => text.trim() !== '');

  it('gives at least one result for every non-blank line, in order', () => {
    fc.assert(
      fc.property(fc.array(line, { maxLength: 8 }), (lines) => {
        const lineIndexes = parseList(lines.join('\r\n \n')).map((parsedLine) => parsedLine.lineIndex);

        expect([...new Set(lineIndexes)]).toEqual(lines.map((_, index) => index));
      }),
      { numRuns: 500 },
    );
  });
});
