import { getMalaysiaDate, MAX_CLOSED_DATE_COUNT, MAX_DELIVERY_WINDOW_COUNT } from '@petik/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Banner, Button, Panel, SectionHeading, Sheet, Text } from '../ui';
import { EntryList } from './EntryList';
import type { SettingsForm } from './settingsFormValues';
import { suggestNextWindow } from './timeRanges';
import { TimeRangeSteppers } from './TimeRangeSteppers';

function addEntry(entries: string[], entry: string): string[] {
  return [...new Set([...entries, entry])].sort();
}

function DeliveryWindowsPanel({ form }: { form: SettingsForm }) {
  const { t, formatTimeRange } = useTranslation();
  const [newWindow, setNewWindow] = useState<string | null>(null);
  const { deliveryWindows } = form.values;
  const setWindows = (windows: string[]) => void form.setFieldValue('deliveryWindows', windows);

  return (
    <Panel>
      <SectionHeading title={t('staffShop.settings.windows')} />
      <Text color="textSecondary">{t('staffShop.settings.windowsHint')}</Text>
      {deliveryWindows.length === 0 && <Banner tone="warning" message={t('staffShop.settings.noWindows')} />}
      <EntryList
        entries={deliveryWindows}
        icon={Clock}
        formatEntry={formatTimeRange}
        maxCount={MAX_DELIVERY_WINDOW_COUNT}
        addLabel={t('staffShop.settings.addWindow')}
        onAdd={() => setNewWindow(suggestNextWindow(deliveryWindows))}
        onChange={setWindows}
      />
      <Sheet
        isOpen={newWindow !== null}
        onClose={() => setNewWindow(null)}
        title={t('staffShop.settings.addWindow')}
      >
        {newWindow !== null && (
          <>
            <TimeRangeSteppers timeRange={newWindow} keepsDuration onChange={setNewWindow} />
            <Button
              label={t('common.actions.add')}
              onPress={() => {
                setWindows(addEntry(deliveryWindows, newWindow));
                setNewWindow(null);
              }}
            />
          </>
        )}
      </Sheet>
    </Panel>
  );
}

function ClosedDatesPanel({ form }: { form: SettingsForm }) {
  const { t, locale, formatDate } = useTranslation();
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const today = getMalaysiaDate(useServerNow());
  // Past dates are not shown, and the next edit drops them.
  const upcomingDates = form.values.closedDates.filter((date) => date >= today);
  const setDates = (dates: string[]) => void form.setFieldValue('closedDates', dates);

  return (
    <Panel>
      <SectionHeading title={t('staffShop.settings.closedDates')} />
      <Text color="textSecondary">{t('staffShop.settings.closedDatesHint')}</Text>
      <EntryList
        entries={upcomingDates}
        icon={CalendarOff}
        formatEntry={(date) => formatDate(date, 'dayMonthYear')}
        maxCount={MAX_CLOSED_DATE_COUNT}
        addLabel={t('staffShop.settings.addClosedDate')}
        onAdd={() => setIsPicking(true)}
        onChange={setDates}
      />
      <DatePicker
        isVisible={isPicking}
        date={upcomingDates.at(-1) ?? today}
        minimumDate={today}
        languageTag={`${locale}-MY`}
        isDark={isDark}
        confirmLabel={t('common.actions.add')}
        cancelLabel={t('common.actions.cancel')}
        onConfirm={(date) => {
          setIsPicking(false);
          setDates(addEntry(upcomingDates, date));
        }}
        onCancel={() => setIsPicking(false)}
      />
    </Panel>
  );
}

export function DeliverySettingsPanels({ form }: { form: SettingsForm }) {
  return (
    <>
      <DeliveryWindowsPanel form={form} />
      <ClosedDatesPanel form={form} />
    </>
  );
}
