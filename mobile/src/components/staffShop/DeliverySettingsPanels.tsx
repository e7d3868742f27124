import { getMalaysiaDate, MAX_CLOSED_DATE_COUNT, MAX_DELIVERY_WINDOW_COUNT } from '@petik/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import {
  Banner,
  Button,
  IconButton,
  type IconComponent,
  ListRow,
  Panel,
  Row,
  SectionHeading,
  Sheet,
  Text,
} from '../ui';
import type { SettingsForm } from './settingsFormValues';
import { suggestNextWindow, TimeRangeSteppers } from './TimeRangeSteppers';

function addEntry(entries: string[], entry: string): string[] {
  return [...new Set([...entries, entry])].sort();
}

interface EntryListProps {
  entries: string[];
  icon: IconComponent;
  formatEntry: (entry: string) => string;
  maxCount: number;
  addLabel: string;
  onAdd: () => void;
  onChange: (entries: string[]) => void;
}

function EntryList({ entries, icon, formatEntry, maxCount, addLabel, onAdd, onChange }: EntryListProps) {
  const { t } = useTranslation();

  return (
    <>
      {entries.map((entry) => (
        <ListRow
          key={entry}
          icon={icon}
          title={formatEntry(entry)}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              color="textSecondary"
              label={t('staffShop.settings.removeEntry', { entry: formatEntry(entry) })}
              onPress={() => onChange(entries.filter((otherEntry) => otherEntry !== entry))}
            />
          }
        />
      ))}
      {entries.length < maxCount ? (
        <Row>
          <Button label={addLabel} icon={Plus} variant="secondary" size="small" onPress={onAdd} />
        </Row>
      ) : (
        <Text color="textSecondary">{t('common.limit.tooMany', { limit: maxCount })}</Text>
      )}
    </>
  );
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
            <TimeRangeSteppers timeRange={newWindow} onChange={setNewWindow} />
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
