import type { PickListItem } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { PanelSlice, SectionHeading } from '../ui';
import { PickListRow } from './PickListRow';
import type { PickListSection } from './pickListSections';

type ListItem =
  | { type: 'supplier'; key: string; section: PickListSection }
  | { type: 'product'; key: string; item: PickListItem; isLast: boolean };

function flattenSections(sections: PickListSection[]): ListItem[] {
  return sections.flatMap((section): ListItem[] => [
    { type: 'supplier', key: `supplier/${section.supplierId}`, section },
    ...section.items.map((item) => ({
      type: 'product' as const,
      key: item.productId,
      item,
      isLast: item === section.items.at(-1),
    })),
  ]);
}

export function PickListBody({ sections }: { sections: PickListSection[] }) {
  const { t } = useTranslation();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  function renderRow({ item: row }: { item: ListItem }) {
    if (row.type === 'supplier') {
      return (
        <PanelSlice isFirst>
          <SectionHeading
            title={row.section.title}
            detail={t('staffOrders.pickList.productCount', { count: row.section.items.length })}
          />
        </PanelSlice>
      );
    }
    const isExpanded = row.key === expandedKey;
    return (
      <PanelSlice isLast={row.isLast}>
        <PickListRow
          item={row.item}
          isExpanded={isExpanded}
          onToggle={() => setExpandedKey(isExpanded ? null : row.key)}
        />
      </PanelSlice>
    );
  }

  return (
    <FlashList
      data={flattenSections(sections)}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
    />
  );
}
