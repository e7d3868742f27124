import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { parsePriceSheet } from './import/parsePriceSheet';
import { readActiveProducts } from './readActiveProducts';

/** Only reads: the app merges the result into its draft, which staff review and publish. */
export async function importPriceSheet({
  request,
  dependencies: { database },
}: OperationContext<'importPriceSheet'>): Promise<OperationResult<'importPriceSheet'>> {
  const bytes = request.kind === 'file' ? Buffer.from(request.base64, 'base64') : Buffer.from(request.text);
  return parsePriceSheet(bytes, await readActiveProducts(database));
}
