import { getSizedImageUrl, type ImageSize } from '@petik/domain';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that turns a stored image URL into the address of one of its sizes. */
export function useImageUri() {
  const { resolveImageUrl } = useServices();

  return (imageUrl: string, size: ImageSize) => resolveImageUrl(getSizedImageUrl(imageUrl, size));
}
