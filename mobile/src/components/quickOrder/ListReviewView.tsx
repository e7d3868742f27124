import { FlashList } from '@shopify/flash-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useTranslation } from '../../i18n';
import { checkoutNoteValue, useAppDispatch } from '../../store';
import { orderListTextValue } from '../../store/quickOrderValues';
import { ConfirmSheet, IconButton, PanelSlice, SectionHeading, SwitchRow } from '../ui';
import { AddToCartButton } from './AddToCartButton';
import { ListReviewRow } from './ListReviewRow';
import { ProductPickerSheet } from './ProductPickerSheet';
import { QuickOrderFrame } from './QuickOrderFrame';
import type { ListEntry, ListReviewState } from './useListReview';
import { type ReviewRow, useReviewRows } from './useReviewRows';

const SECTIONS = ['unresolved', 'ready', 'skipped'] as const;

export function ListReviewView({
  entries,
  editEntry,
  chooseProduct,
  closeReview,
}: ListReviewState & { entries: ListEntry[] }) {
  const { t, localizeText } = useTranslation();
  const dispatch = useAppDispatch();
  const { plan, rowsBySection } = useReviewRows(entries);
  const [, setCheckoutNote] = usePersistedValue(checkoutNoteValue);
  const [searchedEntry, setSearchedEntry] = useState<ListEntry | null>(null);
  const [shouldAddRemarks, setShouldAddRemarks] = useState(true);
  const [isConfirmingEdit, setIsConfirmingEdit] = useState(false);

  const items = SECTIONS.flatMap((section) => {
    const rows: ReviewRow[] = rowsBySection[section];
    return rows.map((row, index) => ({
      row,
      section,
      rowCount: rows.length,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
  });
  const remarksText = plan.rows
    .filter((row) => row.entry.line.remark !== undefined && row.plan.qty > 0)
    .map((row) => `${localizeText(row.product.names)}: ${row.entry.line.remark}`)
    .join('\n');
  const hasEdits = entries.some(({ edit }) => edit.qty !== undefined || edit.isSkipped);

  function finishReview() {
    if (shouldAddRemarks) setCheckoutNote((note) => `${note}\n${remarksText}`.trim());
    dispatch(orderListTextValue.set(''));
    closeReview();
  }

  const remarksPanel = (
    <PanelSlice isFirst isLast>
      <SwitchRow
        icon={MessageSquareText}
        title={t('quickOrder.review.remarks')}
        subtitle={remarksText}
        value={shouldAddRemarks}
        onChange={setShouldAddRemarks}
      />
    </PanelSlice>
  );

  return (
    <QuickOrderFrame
      body="fixed"
      actions={
        <IconButton
          icon={Pencil}
          label={t('quickOrder.review.edit')}
          onPress={hasEdits ? () => setIsConfirmingEdit(true) : closeReview}
        />
      }
      footer={
        <AddToCartButton
          plan={plan}
          unresolvedTexts={rowsBySection.unresolved.map((row) => row.entry.line.sourceText)}
          onAdded={finishReview}
        />
      }
    >
      <FlashList
        data={items}
        keyExtractor={({ row }) => String(row.entry.index)}
        getItemType={({ row }) => row.state}
        // An answered line moves to another section, and the list must not follow it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={remarksText === '' ? null : remarksPanel}
        renderItem={({ item: { row, section, rowCount, isFirst, isLast } }) => (
          <PanelSlice isFirst={isFirst} isLast={isLast} gap="md">
            {isFirst && (
              <SectionHeading
                title={t(`quickOrder.review.${section}`)}
                detail={t('quickOrder.lineCount', { count: rowCount })}
              />
            )}
            <ListReviewRow
              row={row}
              onEdit={(change) => editEntry(row.entry, change)}
              onChooseProduct={(productId) => chooseProduct(row.entry, productId)}
              onSearch={() => setSearchedEntry(row.entry)}
            />
          </PanelSlice>
        )}
      />
      <ProductPickerSheet
        line={searchedEntry?.line ?? null}
        onClose={() => setSearchedEntry(null)}
        onChoose={(productId) => {
          if (searchedEntry) chooseProduct(searchedEntry, productId);
          setSearchedEntry(null);
        }}
      />
      <ConfirmSheet
        isOpen={isConfirmingEdit}
        onClose={() => setIsConfirmingEdit(false)}
        title={t('quickOrder.review.editTitle')}
        message={t('quickOrder.review.editMessage')}
        confirmLabel={t('quickOrder.review.edit')}
        onConfirm={closeReview}
      />
    </QuickOrderFrame>
  );
}
