import { splitTimeRange } from '@petik/domain';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { Row, Stepper, Text } from '../ui';

/** Every half hour from `00:00` to `24:00`. */
const TIMES = Array.from({ length: 49 }, (_, index) => {
  return `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`;
});
const LAST_INDEX = TIMES.length - 1;
const DEFAULT_WINDOW_STEP_COUNT = 6;

const findTimeIndex = (time: string) => TIMES.findIndex((candidate) => candidate >= time);

/** Keeps the range inside one day and at least half an hour long. */
function createTimeRange(startIndex: number, endIndex: number): string {
  const validStartIndex = Math.max(0, Math.min(startIndex, LAST_INDEX - 1));
  const validEndIndex = Math.max(validStartIndex + 1, Math.min(endIndex, LAST_INDEX));
  return `${TIMES[validStartIndex]}-${TIMES[validEndIndex]}`;
}

/** Suggests three hours from the end of the last window. */
export function suggestNextWindow(deliveryWindows: string[]): string {
  const lastWindow = deliveryWindows.at(-1);
  const startIndex = findTimeIndex(lastWindow ? splitTimeRange(lastWindow).endTime : '07:00');
  return createTimeRange(startIndex, startIndex + DEFAULT_WINDOW_STEP_COUNT);
}

export function TimeRangeSteppers({
  timeRange,
  onChange,
}: {
  timeRange: string;
  onChange: (timeRange: string) => void;
}) {
  const { t, formatTimeOfDay } = useTranslation();
  const { startTime, endTime } = splitTimeRange(timeRange);
  const startIndex = findTimeIndex(startTime);
  const endIndex = findTimeIndex(endTime);
  const bounds = [
    {
      label: t('staffShop.settings.startTime'),
      time: startTime,
      move: (offset: number) => onChange(createTimeRange(startIndex + offset, endIndex)),
    },
    {
      label: t('staffShop.settings.endTime'),
      time: endTime,
      move: (offset: number) =>
        onChange(createTimeRange(Math.min(startIndex, endIndex + offset - 1), endIndex + offset)),
    },
  ];

  return bounds.map(({ label, time, move }) => (
    <Row key={label} justify="space-between">
      <Text variant="bodyBold">{label}</Text>
      <Stepper
        name={label}
        size="large"
        valueText={formatTimeOfDay(time)}
        onDecrease={() => move(-1)}
        onIncrease={() => move(1)}
        style={styles.stepper}
      />
    </Row>
  ));
}

const styles = StyleSheet.create({ stepper: { width: '66%' } });
