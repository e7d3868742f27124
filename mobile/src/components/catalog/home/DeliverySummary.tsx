import { countDaysBetween, findNextDelivery, getMalaysiaDate } from '@petik/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServerNow } from '../../../hooks/useServerNow';
import { useTranslation } from '../../../i18n';
import {
  selectAreAddressesLoaded,
  selectChosenAddress,
  selectChosenServiceArea,
  selectShopSettings,
  useAppSelector,
} from '../../../store';
import { sizes, spacing } from '../../../theme';
import { Column, Icon, IconCircle, Row, Skeleton, Text, Touchable } from '../../ui';
import { useAddressChooser } from '../useAddressChooser';

const MIN_WIDTH_FOR_ICON = 360;

function useNextDeliveryText(): string {
  const { t, formatDate, formatTimeOfDay } = useTranslation();
  const nowMs = useServerNow();
  const nextDelivery = findNextDelivery({ settings: useAppSelector(selectShopSettings), nowMs });
  if (!nextDelivery) return t('catalog.home.deliverTo');

  const daysAhead = countDaysBetween(getMalaysiaDate(nowMs), nextDelivery.slotDate);
  if (daysAhead === 0)
    return t('catalog.home.orderByForToday', { time: formatTimeOfDay(nextDelivery.orderByMs) });
  if (daysAhead === 1) return t('catalog.home.orderByForTomorrow');
  return t('catalog.home.nextDelivery', { date: formatDate(nextDelivery.slotDate) });
}

/** The chosen address and the next cut-off. Opens the address chooser. */
export function DeliverySummary() {
  const { t } = useTranslation();
  const address = useAppSelector(selectChosenAddress);
  const areAddressesLoaded = useAppSelector(selectAreAddressesLoaded);
  const isUnserved = useAppSelector(selectChosenServiceArea) === null;
  const nextDeliveryText = useNextDeliveryText();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const { chooseAddress, addressSheet } = useAddressChooser();

  return (
    <>
      <Touchable onPress={chooseAddress} disabled={!areAddressesLoaded} style={styles.summary}>
        {hasRoomForIcon && <IconCircle icon={MapPin} tone={isUnserved ? 'warning' : 'success'} />}
        <Column isFlexible>
          <Text variant="caption" color={isUnserved ? 'warningText' : 'textSecondary'}>
            {isUnserved ? t('catalog.address.notServed') : nextDeliveryText}
          </Text>
          {areAddressesLoaded ? (
            <Row gap="xxs">
              <Text variant="largeBold" numberOfLines={1} style={styles.address}>
                {address ? `${address.label} · ${address.postcode}` : t('catalog.home.addAddress')}
              </Text>
              <Icon icon={ChevronDown} />
            </Row>
          ) : (
            <Skeleton width="50%" style={styles.skeleton} />
          )}
        </Column>
      </Touchable>
      {addressSheet}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  address: { flexShrink: 1 },
  skeleton: { marginVertical: spacing.xs },
});
