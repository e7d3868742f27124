import { splitTimeRange } from '@petik/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { Row, SelectSheet, Stepper, Text } from '../ui';
import { createTimeRange, findTimeIndex, WHOLE_HOURS } from './timeRanges';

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

interface TimeRangeSteppersProps {
  timeRange: string;
  /** Moves the end together with the start. */
  keepsDuration?: boolean;
  onChange: (timeRange: string) => void;
}

/** Moving one bound past the other moves both. */
export function TimeRangeSteppers({ timeRange, keepsDuration, onChange }: TimeRangeSteppersProps) {
  const { t } = useTranslation();
  const { startTime, endTime } = splitTimeRange(timeRange);
  const startIndex = findTimeIndex(startTime);
  const endIndex = findTimeIndex(endTime);

  return (
    <>
      <TimeStepper
        label={t('staffShop.settings.startTime')}
        time={startTime}
        onChange={(index) =>
          onChange(createTimeRange(index, keepsDuration ? index + endIndex - startIndex : endIndex))
        }
      />
      <TimeStepper
        label={t('staffShop.settings.endTime')}
        time={endTime}
        onChange={(index) => onChange(createTimeRange(Math.min(startIndex, index - 1), index))}
      />
    </>
  );
}

const styles = StyleSheet.create({ stepper: { width: '66%' } });
