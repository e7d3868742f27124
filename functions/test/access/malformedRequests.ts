import { MAX_PHOTO_BYTES, MAX_PRICE_SHEET_ROW_COUNT } from '@petik/domain';

interface Field {
  /** Such as `lines.0.qty`; empty for the request itself. */
  path: string;
  value: unknown;
  /** Returns the request with this field replaced, or removed for undefined. */
  replaceValue(newValue: unknown): unknown;
}

function listFields(value: unknown, path = '', replaceValue = (newValue: unknown) => newValue): Field[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const childFields = children.flatMap(([key, child]) =>
    listFields(child, path ? `${path}.${key}` : key, (newChild) => {
      const entries = children.map(([otherKey, other]) => [otherKey, otherKey === key ? newChild : other]);
      return replaceValue(
        Array.isArray(value)
          ? entries.map(([, item]) => item)
          : Object.fromEntries(entries.filter(([, item]) => item !== undefined)),
      );
    }),
  );
  return [{ path, value, replaceValue }, ...childFields];
}

/** Past the largest limit of any text and of any list. */
const OVERSIZED_TEXT = 'A'.repeat(MAX_PHOTO_BYTES * 1.5);
const OVERSIZED_LIST_LENGTH = MAX_PRICE_SHEET_ROW_COUNT + 1;

const OPTIONAL_PATH = /(\.values\.\w+|\.descriptions\.en|\.packedLines|\.isCashCollected)$/;
/** The fields that become part of a document path or a query. */
const IDENTIFIER_PATH =
  /((request|order|product|user|category|supplier)Ids?|postcodes?|month|reference|imageUrls?)(\.\d+)?$/;

/** For each kind of fault, the values to put in a field. */
export const FAULTS: Record<string, (field: Field) => unknown[]> = {
  missing: ({ path }) => (OPTIONAL_PATH.test(path) ? [] : [undefined]),
  mistyped: ({ value }) => (typeof value === 'string' ? [7, true, [], {}] : value === null ? [7] : ['7']),
  negative: ({ value }) => (typeof value === 'number' ? [-1] : []),
  'non-finite': ({ value }) => (typeof value === 'number' ? [NaN, Infinity, -Infinity] : []),
  oversized({ value }) {
    if (Array.isArray(value))
      return [Array.from({ length: OVERSIZED_LIST_LENGTH }, () => value[0] as unknown)];
    return { string: [OVERSIZED_TEXT], number: [1e18] }[typeof value as string] ?? [];
  },
  'slash-containing': ({ path, value }) =>
    typeof value === 'string' && IDENTIFIER_PATH.test(path)
      ? [`${value}/a`, `${value}/a/b`, `../${value}`]
      : [],
};

/** Returns a copy of `request` for each field and faulty value. */
export function listMalformedRequests(request: object, fault: string): { path: string; request: unknown }[] {
  // Replaced values are only compared with the stored ones, never written.
  const fields = listFields(request).filter(({ path }) => !path.includes('replacedValues.'));
  return fields.flatMap((field) =>
    (FAULTS[fault]?.(field) ?? []).map((value) => ({ path: field.path, request: field.replaceValue(value) })),
  );
}
