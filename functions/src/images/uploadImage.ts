import type { OperationResult } from '@petik/domain';

import type { OperationContext } from '../core/createCallable';
import { UnreadableImageError } from './resizeImage';
import { storeImage } from './storeImage';

export async function uploadImage({
  request,
  dependencies,
}: OperationContext<'uploadImage'>): Promise<OperationResult<'uploadImage'>> {
  try {
    const imageUrl = await storeImage(dependencies.database, Buffer.from(request.imageBase64, 'base64'));
    return { kind: 'ok', imageUrl };
  } catch (error) {
    if (error instanceof UnreadableImageError) return { kind: 'unreadableImage' };
    throw error;
  }
}
