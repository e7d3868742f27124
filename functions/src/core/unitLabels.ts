import type { Locale, Unit } from '@petik/domain';

/** The units of sale, as exported files name them. */
export const UNIT_LABELS: Record<Unit, Record<Locale, string>> = {
  kg: { en: 'kg', zh: '公斤', ms: 'kg' },
  g500: { en: '500 g', zh: '500 克', ms: '500 g' },
  bunch: { en: 'bunch', zh: '把', ms: 'ikat' },
  piece: { en: 'piece', zh: '个', ms: 'biji' },
  box: { en: 'box', zh: '盒', ms: 'kotak' },
};
