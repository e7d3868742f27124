import { sizes, spacing } from '../../../theme';
import { Panel, Skeleton, SkeletonGroup } from '../../ui';

export function ProductDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Panel gap="lg">
        <Skeleton height="auto" radius="picture" style={{ aspectRatio: 3 / 2 }} />
        <Skeleton width="50%" height={spacing.xl} />
        <Skeleton height={sizes.button + spacing.xl} radius="option" />
        <Skeleton />
        <Skeleton width="70%" />
      </Panel>
    </SkeletonGroup>
  );
}
