import { getInitialQty, type Product } from '@petik/domain';
import { useState } from 'react';
import { selectCartQty, selectIsApprovedBusiness, useAppSelector } from '../../../store';
import { Column, Screen } from '../../ui';
import { isSoldOut } from '../productListing';
import { AddToCartFooter } from './AddToCartFooter';
import { Alternatives } from './Alternatives';
import { PriceHistoryPanel } from './PriceHistoryPanel';
import { ProductGallery, useGalleryHeight } from './ProductGallery';
import { ProductHeader } from './ProductHeader';
import { ProductSummary } from './ProductSummary';

export function ProductDetail({ product }: { product: Product }) {
  const isApprovedBusiness = useAppSelector(selectIsApprovedBusiness);
  const cartQty = useAppSelector((state) => selectCartQty(state, product.id));
  const galleryHeight = useGalleryHeight();
  const [chosenQty, setChosenQty] = useState<number | null>(null);
  const [isGalleryCovered, setIsGalleryCovered] = useState(false);
  const qty = chosenQty ?? (cartQty > 0 ? cartQty : getInitialQty({ product, isApprovedBusiness }));

  return (
    <Column isFlexible>
      <ProductHeader product={product} isSolid={isGalleryCovered} />
      <Screen
        header={null}
        onScroll={(offsetY) => setIsGalleryCovered(offsetY > galleryHeight / 2)}
        footer={
          <AddToCartFooter product={product} qty={qty} isInCart={cartQty > 0} onChangeQty={setChosenQty} />
        }
      >
        <ProductGallery product={product} />
        <ProductSummary product={product} qty={qty} onChangeQty={setChosenQty} />
        {isSoldOut(product) && <Alternatives product={product} />}
        <PriceHistoryPanel product={product} />
      </Screen>
    </Column>
  );
}
