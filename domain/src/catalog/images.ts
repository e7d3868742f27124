export const IMAGE_SIZES = ['grid', 'gallery'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** Returns the stored form of an image's URL, which names the `productImage` HTTP function. */
export function getImageUrl(contentHash: string): string {
  return `productImage/${contentHash}`;
}

export function getSizedImageUrl(imageUrl: string, size: ImageSize): string {
  return `${imageUrl}/${size}.webp`;
}
