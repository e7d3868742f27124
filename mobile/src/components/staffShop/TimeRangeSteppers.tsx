import { splitTimeRange } from '@petik/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { Row, SelectSheet, Stepper, Text } from '../ui';

/** Every half hour from `00:00` to `24:00`. */
const TIMES = Array.from({ length: 49 }, (_, index) => {
  return `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`;
});
const WHOLE_HOURS = TIMES.slice(1).filter((time) => time.endsWith(':00'));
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

interface TimeStepperProps {
  label: string;
  time: string;
  onChange: (timeIndex: number) => void;
}

function TimeStepper({ label, time, onChange }: TimeStepperProps) {
  const { formatTimeOfDay } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <Row justify="space-between">
      <Text variant="bodyBold">{label}</Text>
      <Stepper
        name={label}
        size="large"
        valueText={formatTimeOfDay(time)}
        onDecrease={() => onChange(findTimeIndex(time) - 1)}
        onIncrease={() => onChange(findTimeIndex(time) + 1)}
        onPressValue={() => setIsListOpen(true)}
        style={styles.stepper}
      />
      <SelectSheet
        title={label}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        options={WHOLE_HOURS.map((value) => ({ value, label: formatTimeOfDay(value) }))}
        value={time}
        onChange={(value) => onChange(findTimeIndex(value))}
      />
    </Row>
  );
}

/** Moving one bound past the other moves both. */
export function TimeRangeSteppers({
  timeRange,
  onChange,
}: {
  timeRange: string;
  onChange: (timeRange: string) => void;
}) {
  const { t } = useTranslation();
  const { startTime, endTime } = splitTimeRange(timeRange);

  return (
    <>
      <TimeStepper
        label={t('staffShop.settings.startTime')}
        time={startTime}
        onChange={(startIndex) => onChange(createTimeRange(startIndex, findTimeIndex(endTime)))}
      />
      <TimeStepper
        label={t('staffShop.settings.endTime')}
        time={endTime}
        onChange={(endIndex) =>
          onChange(createTimeRange(Math.min(findTimeIndex(startTime), endIndex - 1), endIndex))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ stepper: { width: '66%' } });
