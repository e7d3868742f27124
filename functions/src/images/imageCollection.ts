import type { ImageSize } from '@petik/domain';

import { type Database, getCollection } from '../core/database';

/** `productImages/{contentHash}`: the WebP bytes of each size. */
export type StoredImage = Record<ImageSize, Buffer>;

export function getImageCollection(database: Database) {
  return getCollection<StoredImage>(database.firestore, 'productImages');
}
