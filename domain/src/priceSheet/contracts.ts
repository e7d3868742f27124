import { z } from 'zod';

import type { CallableContracts } from '../common/contract';
import { documentIdSchema } from '../common/fieldSchemas';
import { MAX_PRICE_SHEET_ROW_COUNT } from '../common/limits';
import { localeSchema } from '../common/locale';
import type { ImportResult } from './importResult';
import { type PriceSheetChangeProblem, priceSheetChangeSchema } from './priceSheetChange';
import type { PublicationLine } from './publicationSchema';

export const priceSheetContracts = {
  publishPriceSheet: {
    access: 'staff',
    requestSchema: z.strictObject({
      requestId: documentIdSchema,
      changes: z
        .array(priceSheetChangeSchema)
        .min(1, 'required')
        .max(MAX_PRICE_SHEET_ROW_COUNT, 'tooLong')
        .refine(
          (changes) => new Set(changes.map(({ productId }) => productId)).size === changes.length,
          'duplicateProduct',
        ),
    }),
  },
  importPriceSheet: {
    access: 'staff',
    requestSchema: z.discriminatedUnion('kind', [
      z.strictObject({ kind: z.literal('file'), base64: z.base64() }),
      z.strictObject({ kind: z.literal('text'), text: z.string() }),
    ]),
  },
  exportPriceSheet: { access: 'staff', requestSchema: z.strictObject({ locale: localeSchema }) },
} as const satisfies CallableContracts;

export interface RejectedPriceSheetChange {
  productId: string;
  problem: PriceSheetChangeProblem | { kind: 'productNotFound' };
}

export interface PriceSheetResults {
  publishPriceSheet:
    | { kind: 'ok' }
    /** An earlier call with this `requestId` published `lines`; this call wrote nothing. */
    | { kind: 'alreadyPublished'; lines: PublicationLine[] }
    | { kind: 'changesRejected'; rejectedChanges: RejectedPriceSheetChange[] };
  importPriceSheet: ImportResult;
  exportPriceSheet: { kind: 'ok'; fileName: string; mimeType: string; base64: string };
}
