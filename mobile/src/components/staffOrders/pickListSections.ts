import type { PickList, PickListItem } from '@petik/domain';

import type { Translation } from '../../i18n';

export interface PickListSection {
  supplierId: string;
  title: string;
  items: PickListItem[];
}

/** Names the suppliers, and sorts them and their products by name in the reader's language. */
export function listPickListSections(
  pickList: PickList,
  { t, locale, localizeText }: Translation,
): PickListSection[] {
  const compareItems = (left: PickListItem, right: PickListItem) =>
    localizeText(left.nameSnapshot).localeCompare(localizeText(right.nameSnapshot), locale);

  return pickList.suppliers
    .map(({ supplierId, supplierName, items }) => ({
      supplierId,
      title: supplierName ?? t('staffOrders.pickList.unknownSupplier'),
      items: [...items].sort(compareItems),
    }))
    .sort((left, right) => left.title.localeCompare(right.title, locale));
}

/** Holds no buyer's details, because the text is often forwarded to suppliers. */
export function formatPickList(sections: PickListSection[], date: string, translation: Translation): string {
  const { t, localizeText, formatQty, formatDate } = translation;

  function formatItem({ nameSnapshot, totalQty, shortQty, unit }: PickListItem): string {
    const shortText =
      shortQty > 0 ? ` (${t('staffOrders.badge.shortBy', { qty: formatQty(shortQty, unit) })})` : '';
    return `- ${localizeText(nameSnapshot)}: ${formatQty(totalQty, unit)}${shortText}`;
  }

  return [
    t('staffOrders.pickList.heading', { date: formatDate(date) }),
    ...sections.map(({ title, items }) => [title, ...items.map(formatItem)].join('\n')),
  ].join('\n\n');
}
