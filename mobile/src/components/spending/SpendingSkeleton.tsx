import { sizes, spacing } from '../../theme';
import { Column, Panel, Row, Skeleton, SkeletonGroup } from '../ui';

const BAR_WIDTHS = ['40%', '100%', '85%', '75%', '90%', '60%'] as const;

export function SpendingSkeleton() {
  return (
    <SkeletonGroup>
      <Panel gap="lg">
        <Skeleton width="30%" />
        <Skeleton width="62%" height={spacing.xxl} radius="thumbnail" />
        <Row>
          {[0, 1].map((tileIndex) => (
            <Column key={tileIndex} isFlexible>
              <Skeleton height={sizes.button + spacing.sm} radius="field" />
            </Column>
          ))}
        </Row>
      </Panel>
      <Panel gap="lg">
        <Skeleton width="28%" height={spacing.lg} />
        {BAR_WIDTHS.map((width) => (
          <Column key={width} gap="sm">
            <Row justify="space-between">
              <Skeleton width="24%" />
              <Skeleton width="22%" />
            </Row>
            <Skeleton width={width} height={spacing.sm} />
          </Column>
        ))}
      </Panel>
    </SkeletonGroup>
  );
}
