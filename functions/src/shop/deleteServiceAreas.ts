import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

export async function deleteServiceAreas({
  request,
  dependencies: { database },
}: OperationContext<'deleteServiceAreas'>): Promise<OperationResult<'deleteServiceAreas'>> {
  const batch = database.firestore.batch();
  for (const postcode of request.postcodes) batch.delete(database.serviceAreas.doc(postcode));
  await batch.commit();
  return { kind: 'ok' };
}
