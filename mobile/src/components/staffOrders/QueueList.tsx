import { getNextStaffAction, type Order, type StaffAction, type SupplyProblems } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { formatSlot } from '../orders/orderTexts';
import { Button, Row, Text } from '../ui';
import type { OrderTask } from './OrderTaskSheet';
import { QueueCard } from './QueueCard';
import type { QueueRow } from './queueView';
import type { OrderSelection } from './useOrderSelection';

function SlotHeading({
  row,
  selection,
}: {
  row: Extract<QueueRow, { type: 'slot' }>;
  selection?: OrderSelection;
}) {
  const translation = useTranslation();
  const { t } = translation;
  const slot = formatSlot(row, translation, useServerNow());
  const verb = row.orderIds.every((orderId) => selection?.selectedIds.has(orderId)) ? 'deselect' : 'select';

  return (
    <Row style={styles.heading}>
      <Row isFlexible isWrapping style={styles.headingText}>
        <Text role="heading" variant="bodyBold">
          {slot}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('staffOrders.orderCount', { count: row.orderIds.length })}
        </Text>
      </Row>
      {selection && (
        <Button
          variant="link"
          size="small"
          label={t(`staffOrders.bulk.${verb}`)}
          aria-label={t(`staffOrders.bulk.${verb}Group`, { slot })}
          onPress={() => selection.toggle(row.orderIds)}
        />
      )}
    </Row>
  );
}

interface QueueListProps {
  rows: QueueRow[];
  title?: string;
  today: string;
  supplyProblems: SupplyProblems;
  getAction?: (order: Order) => StaffAction | null;
  /** Leave it out for a list without multi-select. */
  selection?: OrderSelection;
  onOpenTask: (task: OrderTask) => void;
}

export function QueueList({
  rows,
  title,
  today,
  supplyProblems,
  getAction = getNextStaffAction,
  selection,
  onOpenTask,
}: QueueListProps) {
  function renderRow({ item: row }: { item: QueueRow }) {
    if (row.type === 'slot') return <SlotHeading row={row} selection={selection} />;
    return (
      <QueueCard
        order={row.order}
        action={getAction(row.order)}
        supply={supplyProblems[row.order.id]}
        today={today}
        isSelected={selection?.selectedIds.size ? selection.selectedIds.has(row.order.id) : null}
        onToggleSelection={selection && ((orderId) => selection.toggle([orderId]))}
        onOpenTask={onOpenTask}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={title !== undefined || rows[0]?.type === 'slot' ? styles.listWithHeading : undefined}
      ListHeaderComponent={
        title === undefined ? null : (
          <Row style={styles.heading}>
            <Text role="heading" variant="bodyBold">
              {title}
            </Text>
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  listWithHeading: { marginTop: -spacing.xs },
  heading: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  headingText: { rowGap: 0 },
});
