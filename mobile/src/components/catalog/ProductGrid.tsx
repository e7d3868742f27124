import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Button, Column, Panel, PanelSlice, Row, SectionHeading, Skeleton, SkeletonGroup } from '../ui';
import { spacing } from '../../theme';
import { buildGridRows, type GridRow, type GridSection } from './gridRows';
import { ProductCard } from './ProductCard';

export type ProductGridHandle = FlashListRef<GridRow>;

export function ProductPair({
  leftProductId,
  rightProductId,
}: {
  leftProductId: string;
  rightProductId: string | undefined;
}) {
  return (
    <Row gap="md" align="flex-start">
      <ProductCard productId={leftProductId} />
      {rightProductId === undefined ? <Column isFlexible /> : <ProductCard productId={rightProductId} />}
    </Row>
  );
}

function renderGridRow({ item: row }: ListRenderItemInfo<GridRow>) {
  switch (row.type) {
    case 'heading':
      return (
        <PanelSlice isFirst>
          <SectionHeading title={row.title} detail={row.detail} />
        </PanelSlice>
      );
    case 'products':
      return (
        <PanelSlice isLast={row.isLast}>
          <ProductPair leftProductId={row.leftProductId} rightProductId={row.rightProductId} />
        </PanelSlice>
      );
    case 'action':
      return (
        <PanelSlice isLast>
          <Button label={row.label} onPress={row.onPress} variant="secondary" size="small" />
        </PanelSlice>
      );
  }
}

interface ProductGridProps {
  sections: GridSection[];
  header?: ReactElement;
  /** Keeps the visible rows still when rows are inserted above them. Off for results that are replaced whole. */
  keepsPosition?: boolean;
  bottomInset?: number;
  ref?: Ref<ProductGridHandle>;
}

export function ProductGrid({
  sections,
  header,
  keepsPosition = true,
  bottomInset = 0,
  ref,
}: ProductGridProps) {
  return (
    <FlashList
      ref={ref}
      data={buildGridRows(sections)}
      renderItem={renderGridRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: !keepsPosition }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

export function ProductGridSkeleton() {
  const card = (
    <Column isFlexible gap="sm">
      <Skeleton height="auto" radius="picture" style={{ aspectRatio: 1 }} />
      <Skeleton width="70%" />
      <Skeleton width="45%" height={spacing.lg} />
    </Column>
  );
  const pair = (
    <Row gap="md">
      {card}
      {card}
    </Row>
  );

  return (
    <SkeletonGroup>
      <Panel gap="lg">
        <Skeleton width="45%" height={spacing.xl} />
        {pair}
        {pair}
        {pair}
      </Panel>
    </SkeletonGroup>
  );
}
