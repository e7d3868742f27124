import { ErrorState, Panel, Skeleton, SkeletonGroup, SkeletonList } from '../ui';
import { sizes } from '../../theme';
import type { LoadState } from './useShopData';

const FIELD_COUNTS_BY_PANEL = [3, 2];

function FormSkeleton() {
  return (
    <SkeletonGroup>
      {FIELD_COUNTS_BY_PANEL.map((fieldCount) => (
        <Panel key={fieldCount} gap="lg">
          <Skeleton width="40%" />
          {Array.from({ length: fieldCount }, (_, index) => (
            <Skeleton key={index} height={sizes.field} radius="field" />
          ))}
        </Panel>
      ))}
    </SkeletonGroup>
  );
}

/** Fills the body of a screen whose `loadState` is not ready. */
export function LoadPlaceholder({
  loadState,
  shape = 'list',
}: {
  loadState: LoadState;
  shape?: 'list' | 'form';
}) {
  if (loadState.status !== 'loading') return <ErrorState onRetry={loadState.retry} />;
  return shape === 'list' ? <SkeletonList hasThumbnails /> : <FormSkeleton />;
}
