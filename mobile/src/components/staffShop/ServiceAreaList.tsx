import type { ServiceArea } from '@petik/domain';
import { FlashList } from '@shopify/flash-list';

import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { Badge, Button, ListRow, PanelSlice, Row, SectionHeading, Text } from '../ui';

type ListItem =
  | { type: 'town'; key: string; town: string; areas: ServiceArea[] }
  | { type: 'area'; key: string; area: ServiceArea; isLast: boolean };

function groupByTown(serviceAreas: ServiceArea[]): ListItem[] {
  const towns = [...new Set(serviceAreas.map(({ town }) => town))].sort();
  return towns.flatMap((town): ListItem[] => {
    const areas = serviceAreas.filter((area) => area.town === town);
    return [
      { type: 'town', key: `town-${town}`, town, areas },
      ...areas.map((area): ListItem => ({
        type: 'area',
        key: area.postcode,
        area,
        isLast: area === areas.at(-1),
      })),
    ];
  });
}

function AreaRow({ area, onPress }: { area: ServiceArea; onPress: () => void }) {
  const { t, formatMoney } = useTranslation();

  return (
    <ListRow
      title={area.postcode}
      onPress={onPress}
      trailing={
        <Row>
          {!area.active && <Badge label={t('staffShop.areas.paused')} tone="warning" />}
          {area.active && area.codAllowed && <Badge label={t('staffShop.areas.cash')} tone="success" />}
          <Text color="textSecondary">
            {area.deliveryFeeSen > 0 ? formatMoney(area.deliveryFeeSen) : t('common.free')}
          </Text>
        </Row>
      }
    />
  );
}

export function ServiceAreaList({
  serviceAreas,
  onEdit,
}: {
  serviceAreas: ServiceArea[];
  onEdit: (areas: ServiceArea[]) => void;
}) {
  const { t } = useTranslation();

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'area') {
      return (
        <PanelSlice
          isLast={item.isLast}
          style={[{ paddingTop: 0 }, !item.isLast && { paddingBottom: spacing.xxs }]}
        >
          <AreaRow area={item.area} onPress={() => onEdit([item.area])} />
        </PanelSlice>
      );
    }
    return (
      <PanelSlice isFirst>
        <SectionHeading
          title={item.town}
          trailing={
            item.areas.length > 1 && (
              <Button
                label={t('staffShop.areas.editAll')}
                aria-label={t('staffShop.areas.editTown', { town: item.town })}
                variant="secondary"
                size="small"
                onPress={() => onEdit(item.areas)}
              />
            )
          }
        />
      </PanelSlice>
    );
  }

  return (
    <FlashList
      data={groupByTown(serviceAreas)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
