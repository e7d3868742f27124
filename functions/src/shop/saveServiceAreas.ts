import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

export async function saveServiceAreas({
  request,
  dependencies: { database },
}: OperationContext<'saveServiceAreas'>): Promise<OperationResult<'saveServiceAreas'>> {
  const batch = database.firestore.batch();
  for (const area of request.serviceAreas) batch.set(database.serviceAreas.doc(area.postcode), area);
  await batch.commit();
  return { kind: 'ok' };
}
