import { sizes } from '../../theme';
import { Panel, Row, Skeleton, SkeletonGroup } from '../ui';

const CARD_COUNT = 3;

export function QueueSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Panel key={index}>
          <Row justify="space-between">
            <Skeleton width="45%" />
            <Skeleton width="25%" />
          </Row>
          <Skeleton width="60%" />
          <Row justify="space-between">
            <Skeleton width="40%" height={sizes.touchTarget} radius="thumbnail" />
            <Skeleton width="35%" height={sizes.control} radius="pill" />
          </Row>
        </Panel>
      ))}
    </SkeletonGroup>
  );
}
