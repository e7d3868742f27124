import type { ImageSize } from '@petik/domain';

import type { StoredImage } from './imageCollection';

/** Together, the `maxBytes` stay under Firestore's document limit of 1 MiB. */
const SIZE_LIMITS: Record<ImageSize, { maxSidePixels: number; maxBytes: number }> = {
  grid: { maxSidePixels: 600, maxBytes: 250_000 },
  gallery: { maxSidePixels: 1400, maxBytes: 750_000 },
};
const WEBP_QUALITY = 80;
const SHRINK_FACTOR = 0.8;
const MAX_INPUT_PIXEL_COUNT = 110_000_000;

export class UnreadableImageError extends Error {}

/** sharp drops metadata, including the GPS position, unless it is asked to keep it. */
async function encodeWebp(imageBytes: Buffer, maxSidePixels: number, maxBytes: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  let webpBytes: Buffer;
  try {
    webpBytes = await sharp(imageBytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw new UnreadableImageError(`imageBytes of length ${imageBytes.length} cannot be decoded`, { cause });
  }
  if (webpBytes.length <= maxBytes) return webpBytes;
  return encodeWebp(imageBytes, Math.floor(maxSidePixels * SHRINK_FACTOR), maxBytes);
}

/** Rejects with `UnreadableImageError` when `imageBytes` is not a complete image. */
export async function resizeImage(imageBytes: Buffer): Promise<StoredImage> {
  const encodeSize = (size: ImageSize) =>
    encodeWebp(imageBytes, SIZE_LIMITS[size].maxSidePixels, SIZE_LIMITS[size].maxBytes);
  const [grid, gallery] = await Promise.all([encodeSize('grid'), encodeSize('gallery')]);
  return { grid, gallery };
}
