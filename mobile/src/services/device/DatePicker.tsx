import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../types';

// The native picker works on instants. It is pinned to UTC, so that each instant is one calendar date.
const parseCalendarDate = (date: string) => new Date(`${date}T00:00:00Z`);
const formatCalendarDate = (instant: Date) => instant.toISOString().slice(0, 10);

export function DatePicker(props: DatePickerProps) {
  return (
    <DateTimePickerModal
      mode="date"
      display={Platform.select({ ios: 'inline' })}
      timeZoneName="UTC"
      isVisible={props.isVisible}
      date={parseCalendarDate(props.date)}
      minimumDate={props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined}
      maximumDate={props.maximumDate ? parseCalendarDate(props.maximumDate) : undefined}
      locale={props.languageTag}
      isDarkModeEnabled={props.isDark}
      themeVariant={props.isDark ? 'dark' : 'light'}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={(instant) => props.onConfirm(formatCalendarDate(instant))}
      onCancel={props.onCancel}
    />
  );
}
