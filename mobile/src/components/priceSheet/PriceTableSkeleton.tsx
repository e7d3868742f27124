import { PRICE_SHEET_FIELDS } from '@petik/domain';
import { View } from 'react-native';

import { sizes } from '../../theme';
import { Column, Panel, Row, Skeleton, SkeletonGroup } from '../ui';
import { useSheetLayout } from './useSheetLayout';

const ROW_COUNT = 8;

export function PriceTableSkeleton() {
  const { hasThumbnails, cellStyle } = useSheetLayout();

  return (
    <SkeletonGroup>
      <Panel gap="sm">
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <Row key={rowIndex} gap="xs">
            <Row isFlexible>
              {hasThumbnails && (
                <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="thumbnail" />
              )}
              <Column isFlexible gap="xs">
                <Skeleton width="80%" />
                <Skeleton width="40%" />
              </Column>
            </Row>
            {PRICE_SHEET_FIELDS.map((field) => (
              <View key={field} style={cellStyle}>
                <Skeleton height={sizes.touchTarget} radius="thumbnail" />
              </View>
            ))}
          </Row>
        ))}
      </Panel>
    </SkeletonGroup>
  );
}
