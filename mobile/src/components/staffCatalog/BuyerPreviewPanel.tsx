import { listPriceTiers, type PriceTier, type Unit } from '@petik/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Banner, Column, Icon, Panel, Row, SectionHeading, SegmentedControl, Text } from '../ui';
import { priceTermsFormSchema } from './productFormSchema';
import type { ProductFormValues } from './productFormValues';

const BUYER_KINDS = ['business', 'consumer'] as const;

function TierTile({ tier, unit, isBusiness }: { tier: PriceTier; unit: Unit; isBusiness: boolean }) {
  const styles = useStyles();
  const { t, formatMoney, formatQty } = useTranslation();
  const isRetail = tier.kind === 'retail';
  const isLocked = !isRetail && !isBusiness;
  const captionColor = isRetail || isLocked ? 'textSecondary' : 'accentText';

  return (
    <Column gap="xxs" style={[styles.tile, !isRetail && styles.wholesaleTile, isLocked && styles.lockedTile]}>
      <Row justify="space-between">
        <Text variant="caption" color={captionColor}>
          {t(`common.tier.${tier.kind}`)}
        </Text>
        {isLocked && <Icon icon={Lock} size="sm" color="textSecondary" />}
      </Row>
      <Text variant="price" color={isLocked ? 'textSecondary' : 'text'}>
        {formatMoney(tier.unitPriceSen)}
      </Text>
      <Text variant="caption" color={captionColor}>
        {isRetail
          ? t('staffCatalog.preview.anyQty')
          : t('staffCatalog.preview.fromQty', { qty: formatQty(tier.minQty, unit) })}
      </Text>
    </Column>
  );
}

export function BuyerPreviewPanel({
  values,
  isSupplierHidden,
}: {
  values: ProductFormValues;
  isSupplierHidden: boolean;
}) {
  const { t, localizeText, formatUnitPrice } = useTranslation();
  const [buyerKind, setBuyerKind] = useState<(typeof BUYER_KINDS)[number]>('business');
  const terms = priceTermsFormSchema.safeParse(values).data;
  const tiers = terms ? listPriceTiers({ product: terms, isApprovedBusiness: true }) : [];
  const isBusiness = buyerKind === 'business';
  const [retailTier, wholesaleTier] = tiers;
  const headlineTier = (isBusiness && wholesaleTier) || retailTier;

  return (
    <Panel>
      <SectionHeading title={t('staffCatalog.preview.title')} />
      <SegmentedControl
        options={BUYER_KINDS.map((value) => ({ value, label: t(`staffCatalog.preview.${value}`) }))}
        value={buyerKind}
        onChange={setBuyerKind}
      />
      <Row gap="md">
        <ProductThumbnail imageUrl={values.imageUrls[0]} size="medium" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyBold">{localizeText(values.names) || t('staffCatalog.form.newTitle')}</Text>
          {headlineTier ? (
            <Text variant="price">{formatUnitPrice(headlineTier.unitPriceSen, values.unit)}</Text>
          ) : (
            <Text color="textSecondary">{t('staffCatalog.preview.incomplete')}</Text>
          )}
        </Column>
      </Row>
      {tiers.length > 1 && (
        <Row isWrapping align="stretch">
          {tiers.map((tier) => (
            <TierTile key={tier.minQty} tier={tier} unit={values.unit} isBusiness={isBusiness} />
          ))}
        </Row>
      )}
      {isSupplierHidden && <Banner tone="warning" message={t('staffCatalog.preview.hidden')} />}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.option,
    borderColor: colors.border,
  },
  lockedTile: { borderColor: colors.field, backgroundColor: colors.field },
  wholesaleTile: { borderColor: colors.accentBackground, backgroundColor: colors.accentBackground },
}));
