import type { OrderStatus } from '@petik/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '../../i18n';
import { Banner, Column, ListRow } from '../ui';
import { describeRefusal, getBuyerName } from './orderTexts';
import type { OrderOutcome } from './planBulkMoves';

export interface BulkMoveReport {
  toStatus: OrderStatus;
  outcomes: OrderOutcome[];
}

interface BulkMoveResultsProps {
  report: BulkMoveReport;
  onOpenRefused: (outcome: OrderOutcome) => void;
  onDone: () => void;
}

/** Lists the orders that did not move first. Done stays above the list, which can hold 100 rows. */
export function BulkMoveResults({ report, onOpenRefused, onDone }: BulkMoveResultsProps) {
  const { t } = useTranslation();
  const movedOutcomes = report.outcomes.filter(({ result }) => result.kind === 'ok');
  const refusedOutcomes = report.outcomes.filter(({ result }) => result.kind !== 'ok');

  return (
    <>
      <Banner
        tone={refusedOutcomes.length === 0 ? 'success' : 'warning'}
        message={t('staffOrders.bulk.summary', { done: movedOutcomes.length, total: report.outcomes.length })}
        action={{ label: t('common.actions.done'), onPress: onDone }}
      />
      <Column gap="md">
        {[...refusedOutcomes, ...movedOutcomes].map(({ order, result }) => (
          <ListRow
            key={order.id}
            icon={result.kind === 'ok' ? Check : TriangleAlert}
            tone={result.kind === 'ok' ? 'success' : 'warning'}
            title={`${order.reference} · ${getBuyerName(order, t)}`}
            subtitle={
              result.kind === 'ok' ? t(`common.orderStatus.${report.toStatus}`) : describeRefusal(result, t)
            }
            onPress={result.kind === 'ok' ? undefined : () => onOpenRefused({ order, result })}
          />
        ))}
      </Column>
    </>
  );
}
