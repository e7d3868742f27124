import { LOCALES, type Product } from '@petik/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { OfflineBanner } from '../../app/OfflineBanner';
import { Badge, Column, ListRow, Panel, Row, Text } from '../../ui';
import { StockBadge } from '../StockBadge';
import { TierBanner } from './TierBanner';
import { TierTiles } from './TierTiles';

interface ProductSummaryProps {
  product: Product;
  qty: number;
  onChangeQty: (qty: number) => void;
}

export function ProductSummary(props: ProductSummaryProps) {
  const { product } = props;
  const { t, localizeText } = useTranslation();
  const name = localizeText(product.names);
  const description = localizeText(product.descriptions);
  const otherNames = new Set(
    LOCALES.map((locale) => product.names[locale]).filter((other) => other && other !== name),
  );

  return (
    <Panel>
      <Column gap="xxs">
        <Row isWrapping justify="space-between" gap="xs">
          <Text role="heading" variant="title" style={styles.name}>
            {name}
          </Text>
          <StockBadge product={product} />
        </Row>
        <Text color="textSecondary">
          {[...otherNames, t(`catalog.detail.soldBy.${product.unit}`)].join(' · ')}
        </Text>
      </Column>
      <OfflineBanner hasPrices isInPanel />
      <TierTiles {...props} />
      <TierBanner {...props} />
      {description !== '' && <Text color="textSecondary">{description}</Text>}
      <ListRow
        icon={Sprout}
        title={product.supplierName}
        subtitle={product.supplierOrigin || undefined}
        trailing={<Badge label={t('catalog.detail.vetted')} tone="success" icon={ShieldCheck} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
