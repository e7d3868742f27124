import { useServices } from '../../services/ServicesContext';
import { Thumbnail, type ThumbnailProps } from '../ui';

interface ProductThumbnailProps extends Omit<ThumbnailProps, 'uri'> {
  /** An entry of `Product.imageUrls`. */
  imageUrl: string | null | undefined;
}

export function ProductThumbnail({ imageUrl, ...thumbnailProps }: ProductThumbnailProps) {
  const { resolveImageUrl } = useServices();

  return <Thumbnail uri={imageUrl ? resolveImageUrl(imageUrl, 'grid') : null} {...thumbnailProps} />;
}
