import { Thumbnail, type ThumbnailProps } from '../ui';
import { useImageUri } from './useImageUri';

interface ProductThumbnailProps extends Omit<ThumbnailProps, 'uri'> {
  /** An entry of `Product.imageUrls`. */
  imageUrl: string | null | undefined;
}

export function ProductThumbnail({ imageUrl, ...thumbnailProps }: ProductThumbnailProps) {
  const getImageUri = useImageUri();

  return <Thumbnail uri={imageUrl ? getImageUri(imageUrl, 'grid') : null} {...thumbnailProps} />;
}
