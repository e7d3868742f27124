import { z } from 'zod';

import type { CallableContracts } from '../common/contract';
import { documentIdSchema, monthSchema } from '../common/fieldSchemas';
import { localeSchema } from '../common/locale';

export const spendingContracts = {
  exportStatement: {
    access: 'buyer',
    requestSchema: z.strictObject({ month: monthSchema, locale: localeSchema }),
  },
  exportInvoice: {
    access: 'user',
    requestSchema: z.strictObject({ orderId: documentIdSchema, locale: localeSchema }),
  },
} as const satisfies CallableContracts;

export interface ExportedFile {
  kind: 'ok';
  fileName: string;
  mimeType: string;
  base64: string;
}

export interface SpendingResults {
  exportStatement: ExportedFile | { kind: 'noOrders' };
  /** Another buyer's order is `notFound`. A cancelled order is `notPacked`. */
  exportInvoice: ExportedFile | { kind: 'notFound' } | { kind: 'notPacked' };
}
