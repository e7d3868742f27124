import type { ImportedPriceSheet } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';

import { useTranslation } from '../../i18n';
import { Badge, Banner, Column, PanelSlice, Row, SectionHeading, Text } from '../ui';

export interface ImportReportProps {
  sheet: ImportedPriceSheet;
  changedCount: number;
}

/** Says what an import added to the draft, and lists every row and column that it skipped. */
export function ImportReport({
  sheet: { changes, errors, ignoredHeaders },
  changedCount,
}: ImportReportProps) {
  const { t } = useTranslation();

  return (
    <FlashList
      tabIndex={0}
      data={errors}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={
        <>
          <PanelSlice isFirst isLast gap="sm">
            <Banner
              tone={changedCount > 0 ? 'success' : 'neutral'}
              title={t('priceImport.rowsRead', { count: changes.length })}
              message={
                changedCount > 0
                  ? t('priceImport.changesAdded', { count: changedCount })
                  : t('priceImport.noChanges')
              }
            />
            {ignoredHeaders.length > 0 && (
              <Banner
                tone="warning"
                message={t('priceImport.ignoredHeaders', { headers: ignoredHeaders.join(', ') })}
              />
            )}
          </PanelSlice>
          {errors.length > 0 && (
            <PanelSlice isFirst>
              <SectionHeading title={t('priceImport.rowsSkipped', { count: errors.length })} />
            </PanelSlice>
          )}
        </>
      }
      renderItem={({ item: { rowNumber, errorCode, productText, cellText }, index }) => (
        <PanelSlice isLast={index === errors.length - 1} gap="xs" accessible>
          <Row>
            <Badge tone="danger" label={t('priceImport.rowNumber', { rowNumber })} />
            <Column isFlexible>
              <Text variant="bodyBold">{productText}</Text>
            </Column>
          </Row>
          <Text color="textSecondary">{t(`priceImport.rowErrors.${errorCode}`, { text: cellText })}</Text>
        </PanelSlice>
      )}
    />
  );
}
