import type { ReactNode } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTranslation } from '../../i18n';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Panel } from './Panel';
import { Column, Row } from './Stack';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof typeof radii;
  style?: ViewProps['style'];
}

export function Skeleton({ width = '100%', height = spacing.md, radius = 'pill', style }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[{ width, height }, style]}>
      <Animated.View
        style={[
          { flex: 1, borderRadius: radii[radius], backgroundColor: colors.border },
          !isMotionReduced && pulseAnimation,
        ]}
      />
    </View>
  );
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {children}
    </Column>
  );
}

export function SkeletonList({
  rowCount = 6,
  hasThumbnails = true,
}: {
  rowCount?: number;
  hasThumbnails?: boolean;
}) {
  return (
    <SkeletonGroup>
      <Panel gap="lg">
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md" style={{ minHeight: sizes.field }}>
            {hasThumbnails && <Skeleton width={sizes.field} height={sizes.field} radius="thumbnail" />}
            <Column isFlexible gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="45%" />
            </Column>
            <Skeleton width="18%" />
          </Row>
        ))}
      </Panel>
    </SkeletonGroup>
  );
}
