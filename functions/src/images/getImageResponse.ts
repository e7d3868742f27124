import { getSizedImageUrl, IMAGE_SIZES } from '@petik/domain';

import type { Database } from '../core/database';
import { getImageCollection } from './imageCollection';

const CONTENT_HASH_PATTERN = /[0-9a-f]{64}/;

interface ImageResponse {
  status: number;
  headers: Record<string, string>;
  body: Buffer | null;
}

const NOT_FOUND_RESPONSE: ImageResponse = {
  status: 404,
  headers: { 'Cache-Control': 'no-store' },
  body: null,
};

/** Answers a request for `/{contentHash}/{size}.webp`. The content at such a path never changes. */
export async function getImageResponse(database: Database, path: string): Promise<ImageResponse> {
  const contentHash = CONTENT_HASH_PATTERN.exec(path)?.[0];
  if (!contentHash) return NOT_FOUND_RESPONSE;
  const size = IMAGE_SIZES.find((candidate) => path.endsWith(getSizedImageUrl(`/${contentHash}`, candidate)));
  if (!size) return NOT_FOUND_RESPONSE;

  const imageRef = getImageCollection(database).doc(contentHash);
  const [snapshot] = await database.firestore.getAll(imageRef, { fieldMask: [size] });
  if (!snapshot?.exists) return NOT_FOUND_RESPONSE;
  return {
    status: 200,
    headers: {
      'Content-Type': 'image/webp',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
    },
    body: snapshot.get(size) as Buffer,
  };
}
