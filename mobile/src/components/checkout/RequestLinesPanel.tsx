import { calculateLineTotalSen, findReachedTier, type PlaceOrderRequest } from '@petik/domain';
import { useState } from 'react';

import { useBuyerTerms } from '../../hooks/useBuyerTerms';
import { useTranslation } from '../../i18n';
import { selectCartLine, selectProductById, useAppSelector } from '../../store';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { Button, Column, Panel, Row, SectionHeading, Text } from '../ui';

const COLLAPSED_LINE_COUNT = 5;

function RequestLineRow({ productId, qty, acceptedPriceSen }: PlaceOrderRequest['lines'][number]) {
  const { t, localizeText, formatQty, formatMoney, formatNumber } = useTranslation();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const cartLine = useAppSelector((state) => selectCartLine(state, productId));
  const details = product ?? cartLine;
  const buyerTerms = useBuyerTerms(productId);
  const tier = product && findReachedTier({ product, qty, ...buyerTerms });
  const hasTierPrice = tier?.unitPriceSen === acceptedPriceSen && tier.kind !== 'retail';

  return (
    <Row accessible gap="md">
      <ProductThumbnail imageUrl={product?.imageUrls[0]} />
      <Column isFlexible gap="xxs">
        <Text variant="bodyBold">
          {details ? localizeText(details.names) : t('cart.problem.unavailable')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${details ? formatQty(qty, details.unit) : formatNumber(qty)} × ${formatMoney(acceptedPriceSen)}`}
          {hasTierPrice && (
            <>
              {' · '}
              <Text variant="captionBold" color="accentText">
                {t(`common.tier.${tier.kind}`)}
              </Text>
            </>
          )}
        </Text>
      </Column>
      <Text variant="bodyBold">{formatMoney(calculateLineTotalSen(qty, acceptedPriceSen))}</Text>
    </Row>
  );
}

/** Shows the accepted prices, which are the ones sent, even when the catalog has newer ones. */
export function RequestLinesPanel({ lines }: Pick<PlaceOrderRequest, 'lines'>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <Panel>
      <SectionHeading title={t('checkout.items.title')} />
      {shownLines.map((line) => (
        <RequestLineRow key={line.productId} {...line} />
      ))}
      {shownLines.length < lines.length && (
        <Button
          variant="secondary"
          size="small"
          label={t('checkout.items.showAll', { count: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}
