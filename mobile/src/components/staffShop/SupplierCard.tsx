import type { Supplier } from '@petik/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { selectProducts, useAppSelector } from '../../store';
import { Badge, Button, ConfirmSheet, ListRow, Panel, Row, useFailureToast } from '../ui';

const TONE_BY_STATUS = { pending: 'warning', approved: 'success', suspended: 'danger' } as const;
const STATUS_BY_ACTION = { approve: 'approved', suspend: 'suspended' } as const;

type VettingAction = keyof typeof STATUS_BY_ACTION;

export function SupplierCard({ supplier, onEdit }: { supplier: Supplier; onEdit: () => void }) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const showFailureToast = useFailureToast();
  const { id: supplierId, name, origin, vettingStatus } = supplier;
  const productCount = useAppSelector(
    (state) =>
      selectProducts(state).filter((product) => product.active && product.supplierId === supplierId).length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const action: VettingAction = vettingStatus === 'approved' ? 'suspend' : 'approve';
  const { submit, isSubmitting } = useMutation(
    () => callFunction('setSupplierStatus', { supplierId, vettingStatus: STATUS_BY_ACTION[action] }),
    (result) => result.kind !== 'ok' && showFailureToast({ kind: 'notFound' }),
  );

  return (
    <Panel role="group" aria-label={name}>
      <ListRow
        icon={Sprout}
        tone={TONE_BY_STATUS[vettingStatus]}
        title={name}
        subtitle={[origin, t('staffCatalog.productCount', { count: productCount })]
          .filter(Boolean)
          .join(' · ')}
      />
      <Row justify="space-between" isWrapping>
        <Badge
          label={t(`staffShop.suppliers.status.${vettingStatus}`)}
          tone={TONE_BY_STATUS[vettingStatus]}
        />
        <Row>
          <Button label={t('common.actions.edit')} variant="secondary" size="small" onPress={onEdit} />
          <Button
            label={t(`staffShop.suppliers.${action}`)}
            variant={action === 'approve' ? 'primary' : 'secondary'}
            size="small"
            isLoading={isSubmitting}
            onPress={() => (productCount > 0 ? setIsConfirming(true) : void submit())}
          />
        </Row>
      </Row>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`staffShop.suppliers.${action}Title`, { name })}
        message={t(`staffShop.suppliers.${action}Message`, { count: productCount })}
        confirmLabel={t(`staffShop.suppliers.${action}`)}
        isDestructive={action === 'suspend'}
        onConfirm={() => {
          setIsConfirming(false);
          void submit();
        }}
      />
    </Panel>
  );
}
