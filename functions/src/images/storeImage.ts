import { createHash } from 'node:crypto';

import { getImageUrl } from '@petik/domain';

import type { Database } from '../core/database';
import { getImageCollection } from './imageCollection';
import { resizeImage } from './resizeImage';

/** Stores every size of an image, once per content, and returns its `imageUrl`. */
export async function storeImage(database: Database, imageBytes: Buffer): Promise<string> {
  const contentHash = createHash('sha256').update(imageBytes).digest('hex');
  const imageRef = getImageCollection(database).doc(contentHash);
  if (!(await imageRef.get()).exists) await imageRef.set(await resizeImage(imageBytes));
  return getImageUrl(contentHash);
}
