import type { LineSupply, Unit } from '@petik/domain';

import { useTranslation } from '../../i18n';
import { Badge, Row } from '../ui';

/** Renders nothing for a line that is in stock and on sale. */
export function SupplyBadges({ supply, unit }: { supply: LineSupply | undefined; unit: Unit }) {
  const { t, formatQty } = useTranslation();
  if (!supply || (supply.shortQty === 0 && !supply.isHidden)) return null;

  return (
    <Row isWrapping gap="xs">
      {supply.shortQty > 0 && (
        <Badge
          tone="danger"
          label={t('staffOrders.badge.shortBy', { qty: formatQty(supply.shortQty, unit) })}
        />
      )}
      {supply.isHidden && <Badge tone="warning" label={t('staffOrders.badge.hidden')} />}
    </Row>
  );
}
