import { useState } from 'react';

import { LoadFailure } from '../../components/app/LoadFailure';
import { ListEditorView } from '../../components/quickOrder/ListEditorView';
import { ListReviewView } from '../../components/quickOrder/ListReviewView';
import { QuickOrderFrame } from '../../components/quickOrder/QuickOrderFrame';
import { useListReview } from '../../components/quickOrder/useListReview';
import { UsualsView } from '../../components/quickOrder/UsualsView';
import { SkeletonList } from '../../components/ui';
import { selectCatalogStatus, useAppSelector } from '../../store';
import { quickOrderModeValue } from '../../store/quickOrderValues';

export function QuickOrderScreen() {
  const catalogStatus = useAppSelector(selectCatalogStatus);
  const mode = useAppSelector(quickOrderModeValue.select);
  // Both modes keep their state here, so that switching between them loses nothing.
  const [qtyByProductId, setQtyByProductId] = useState<Record<string, number>>({});
  const review = useListReview();

  if (catalogStatus !== 'ready') {
    return (
      <QuickOrderFrame>
        {catalogStatus === 'loading' ? (
          <SkeletonList rowCount={5} hasThumbnails />
        ) : (
          <LoadFailure status={catalogStatus} />
        )}
      </QuickOrderFrame>
    );
  }
  if (mode === 'usuals') return <UsualsView qtyByProductId={qtyByProductId} onChange={setQtyByProductId} />;
  if (review.entries === null) return <ListEditorView onSubmit={review.startReview} />;
  return <ListReviewView {...review} entries={review.entries} />;
}
