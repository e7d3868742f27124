import { sizes } from '../../theme';
import { Panel, Skeleton, SkeletonGroup } from '../ui';

export function CheckoutSkeleton() {
  return (
    <SkeletonGroup>
      <Panel>
        <Skeleton height={sizes.touchTarget} radius="option" />
      </Panel>
      <Panel>
        <Skeleton width="30%" />
        <Skeleton height={sizes.button} radius="option" />
        <Skeleton height={sizes.control} />
        <Skeleton height={sizes.field} radius="field" />
      </Panel>
      <Panel>
        <Skeleton width="30%" />
        <Skeleton height={sizes.button} radius="option" />
        <Skeleton height={sizes.button} radius="option" />
      </Panel>
    </SkeletonGroup>
  );
}
