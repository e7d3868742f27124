import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';

import { createOrderBackend } from '../../test/support/orderFixtures';

it('reports an aborted transaction with the code that the app retries', async () => {
  const { database, callFunction, staff } = await createOrderBackend();
  const contentionError = Object.assign(new Error('Too much contention'), { code: GrpcStatus.ABORTED });
  vi.spyOn(database.firestore, 'runTransaction').mockRejectedValue(contentionError);

  const call = callFunction('setProductActive', { productId: 'bayam', active: false }, staff);

  await expect(call).rejects.toMatchObject({ code: 'aborted' });
});
