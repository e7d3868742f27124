import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { useTranslation } from '../../i18n';
import { useOpenTab } from '../../navigation/hooks';
import { Button, EmptyState, ErrorState, PanelSlice, SectionHeading, SkeletonList, Text } from '../ui';
import { AddToCartButton } from './AddToCartButton';
import { QuickOrderFrame } from './QuickOrderFrame';
import { useCartAdditionPlan } from './useCartAdditionPlan';
import { useOrderGuide } from './useOrderGuide';
import { UsualRow } from './UsualRow';

interface UsualsViewProps {
  qtyByProductId: Record<string, number>;
  onChange: (qtyByProductId: Record<string, number>) => void;
}

function UsualsPlaceholder({ status, retry }: ReturnType<typeof useOrderGuide>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  if (status === 'loading') return <SkeletonList rowCount={5} hasThumbnails />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  if (status === 'offline') {
    return (
      <ErrorState
        title={t('common.offline.title')}
        message={t('quickOrder.usuals.offlineMessage')}
        onRetry={retry}
      />
    );
  }
  return (
    <EmptyState
      art={['kangkung', 'tomato']}
      title={t('quickOrder.usuals.emptyTitle')}
      message={t('quickOrder.usuals.emptyMessage')}
      action={{ label: t('cart.empty.browse'), onPress: () => openTab('Home') }}
    />
  );
}

export function UsualsView({ qtyByProductId, onChange }: UsualsViewProps) {
  const { t } = useTranslation();
  const guide = useOrderGuide();
  const plan = useCartAdditionPlan(
    guide.entries.map((entry) => ({ ...entry, qty: qtyByProductId[entry.product.id] ?? 0 })),
  );

  if (guide.entries.length === 0) {
    return (
      <QuickOrderFrame>
        <UsualsPlaceholder {...guide} />
      </QuickOrderFrame>
    );
  }

  const unfilledRows = plan.rows.filter((row) => row.qty === 0 && row.usualQty !== null);

  function fillUsualQuantities() {
    const usualQtyByProductId = Object.fromEntries(
      unfilledRows.map((row) => [row.product.id, row.usualQty ?? 0]),
    );
    onChange({ ...qtyByProductId, ...usualQtyByProductId });
  }

  const header = (
    <PanelSlice isFirst gap="sm">
      <SectionHeading
        title={t('quickOrder.usuals.title')}
        detail={t('common.itemCount', { count: plan.rows.length })}
      />
      <Text variant="caption" color="textSecondary">
        {t('quickOrder.usuals.priceChangeHint')}
      </Text>
      {unfilledRows.length > 0 ? (
        <Button
          variant="tonal"
          size="small"
          icon={ListChecks}
          label={t('quickOrder.usuals.fill')}
          onPress={fillUsualQuantities}
        />
      ) : (
        plan.rows.some((row) => row.qty > 0) && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.actions.clear')}
            onPress={() => onChange({})}
          />
        )
      )}
    </PanelSlice>
  );

  return (
    <QuickOrderFrame body="fixed" footer={<AddToCartButton plan={plan} onAdded={() => onChange({})} />}>
      <FlashList
        data={plan.rows}
        keyExtractor={(row) => row.product.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        renderItem={({ item: row, index }) => (
          <PanelSlice isLast={index === plan.rows.length - 1}>
            <UsualRow
              entry={row}
              plan={row.plan}
              onChangeQty={(qty) => onChange({ ...qtyByProductId, [row.product.id]: qty })}
            />
          </PanelSlice>
        )}
      />
    </QuickOrderFrame>
  );
}
