import {
  addDays,
  type DeliverySlot,
  getMalaysiaDate,
  listAvailableWindows,
  MAX_SCHEDULE_DAY_COUNT,
} from '@petik/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Chip, OptionTile, Row, Text } from '../ui';
import { createSlot, type SlotContext } from './slotChoices';

type Props = { slot: DeliverySlot; context: SlotContext; onChange(slot: DeliverySlot): void };

export function SlotPicker({ slot, context, onChange }: Props) {
  const { t, locale, formatDate, formatRelativeDate, formatTimeRange } = useTranslation();
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = getMalaysiaDate(context.nowMs);
  const tomorrow = addDays(today, 1);
  const openWindows = listAvailableWindows({ ...context, slotDate: slot.slotDate });

  function chooseDate(slotDate: string, isScheduled: boolean) {
    setIsPickerVisible(false);
    onChange(createSlot({ ...context, slotDate, isScheduled, preferredWindow: slot.slotWindow }));
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('checkout.delivery.date')}>
        {[today, tomorrow].map((slotDate) => {
          const isClosed = listAvailableWindows({ ...context, slotDate }).length === 0;
          return (
            <OptionTile
              key={slotDate}
              title={formatRelativeDate(slotDate, context.nowMs)}
              subtitle={isClosed ? t('checkout.delivery.closed') : formatDate(slotDate)}
              isSelected={slot.scheduledFor === null && slot.slotDate === slotDate}
              isDisabled={isClosed}
              onPress={() => chooseDate(slotDate, false)}
            />
          );
        })}
        <OptionTile
          icon={Calendar}
          title={t('checkout.delivery.schedule')}
          subtitle={
            slot.scheduledFor === null
              ? t('checkout.delivery.scheduleHint', { dayCount: MAX_SCHEDULE_DAY_COUNT })
              : formatDate(slot.scheduledFor)
          }
          isSelected={slot.scheduledFor !== null}
          onPress={() => setIsPickerVisible(true)}
        />
      </Row>
      <Row isWrapping role="radiogroup" aria-label={t('checkout.delivery.window')}>
        {context.settings.deliveryWindows.map((slotWindow) => (
          <Chip
            key={slotWindow}
            label={formatTimeRange(slotWindow)}
            isSelected={slotWindow === slot.slotWindow}
            isDisabled={!openWindows.includes(slotWindow)}
            onPress={() => onChange({ ...slot, slotWindow })}
          />
        ))}
      </Row>
      {slot.scheduledFor !== null && openWindows.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('checkout.delivery.stockHeld', { date: formatDate(slot.scheduledFor) })}
        </Text>
      )}
      <DatePicker
        isVisible={isPickerVisible}
        date={slot.scheduledFor ?? addDays(tomorrow, 1)}
        minimumDate={tomorrow}
        maximumDate={addDays(today, MAX_SCHEDULE_DAY_COUNT)}
        languageTag={`${locale}-MY`}
        isDark={isDark}
        confirmLabel={t('common.actions.confirm')}
        cancelLabel={t('common.actions.cancel')}
        onConfirm={(slotDate) => chooseDate(slotDate, true)}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
