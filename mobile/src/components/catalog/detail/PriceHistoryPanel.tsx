import {
  calculateWeeklyPriceChange,
  getMalaysiaDate,
  listDailyPrices,
  listPriceTiers,
  PRICE_HISTORY_DAY_COUNT,
  priceHistoryEntrySchema,
  type Product,
} from '@petik/domain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useBuyerTerms } from '../../../hooks/useBuyerTerms';
import { useLiveCollection } from '../../../hooks/useLiveQuery';
import { useServerNow } from '../../../hooks/useServerNow';
import { useTranslation } from '../../../i18n';
import { Badge, Banner, Column, Panel, Row, SectionHeading, Skeleton, SkeletonGroup, Text } from '../../ui';
import { PRICE_CHART_HEIGHT, PriceChart } from './PriceChart';

function WeeklyChangeBadge({ ratio }: { ratio: number }) {
  const { t, formatPercent } = useTranslation();
  const percent = formatPercent(Math.abs(ratio));

  if (percent === formatPercent(0)) return <Badge label={t('catalog.history.steady')} />;
  if (ratio < 0)
    return <Badge label={t('catalog.history.fell', { percent })} tone="success" icon={TrendingDown} />;
  return <Badge label={t('catalog.history.rose', { percent })} tone="warning" icon={TrendingUp} />;
}

export function PriceHistoryPanel({ product }: { product: Product }) {
  const { t, formatMoney, formatQty } = useTranslation();
  const today = getMalaysiaDate(useServerNow());
  const buyerTiers = listPriceTiers({ product, ...useBuyerTerms(product.id) });
  const contractTier = buyerTiers.find(({ kind }) => kind === 'contract');
  // There is at most one entry a day, so these always reach back to the price of the first day.
  const history = useLiveCollection({
    path: `products/${product.id}/priceHistory`,
    schema: priceHistoryEntrySchema,
    orderBy: [['date', 'desc']],
    limit: PRICE_HISTORY_DAY_COUNT,
  });
  const title = t('catalog.history.title');
  const tier = buyerTiers.length > 1 ? 'wholesale' : 'retail';
  const dailyPrices = listDailyPrices({ entries: history.data ?? [], currentTerms: product, tier, today });

  if (dailyPrices.length < 2) {
    return (
      <Panel>
        <SectionHeading title={title} />
        {history.status === 'loading' && (
          <SkeletonGroup>
            <Skeleton height={PRICE_CHART_HEIGHT} radius="field" />
          </SkeletonGroup>
        )}
        {history.status === 'ready' && <Text color="textSecondary">{t('catalog.history.tooShort')}</Text>}
        {(history.status === 'error' || history.status === 'offline') && (
          <Banner
            message={t('catalog.history.failed')}
            action={{ label: t('common.actions.retry'), onPress: history.retry }}
          />
        )}
      </Panel>
    );
  }

  const pricesSen = dailyPrices.map(({ priceSen }) => priceSen);
  const tierName = t(`common.tier.${tier}`);
  const summary = t('catalog.history.summary', {
    tier: tierName,
    lowest: formatMoney(Math.min(...pricesSen)),
    highest: formatMoney(Math.max(...pricesSen)),
  });

  return (
    <Panel gap="xs">
      <Row isWrapping justify="space-between" gap="xs">
        <Text role="heading" variant="section">
          {title}
        </Text>
        <WeeklyChangeBadge ratio={calculateWeeklyPriceChange(dailyPrices)} />
      </Row>
      <Text aria-hidden variant="caption" color="textSecondary">
        {summary}
      </Text>
      {contractTier && (
        <Text variant="captionBold" color="accentText">
          {t('catalog.history.contractPrice', {
            price: formatMoney(contractTier.unitPriceSen),
            qty: formatQty(contractTier.minQty, product.unit),
          })}
        </Text>
      )}
      <Column align="center">
        <PriceChart dailyPrices={dailyPrices} seriesLabel={tierName} summary={summary} />
      </Column>
    </Panel>
  );
}
