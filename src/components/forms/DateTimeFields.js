import { useController } from 'react-hook-form';

import { DateTimeButton } from './DateTimeButton';
import { FieldError } from './FieldError';
import { usePool } from '../../context/PoolContext';
import { toDateKey, toLocalDate, toTimeOfDay } from '../../utils/dates';
import { AppText, Row, Stack } from '../common';

function LabeledPicker({ label, ...buttonProps }) {
  return (
    <Stack gap="xs" fill>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <DateTimeButton name={label} {...buttonProps} />
    </Stack>
  );
}

/** Picks a date key. It fills its share of a Row. */
export function DateInput({ value, onChange, ...pickerProps }) {
  const { formatter, now } = usePool();
  const date = toLocalDate(value);
  return (
    <LabeledPicker
      mode="date"
      title={formatter.formatDay(date, now)}
      value={date}
      onChange={(picked) => onChange(toDateKey(picked))}
      {...pickerProps}
    />
  );
}

/** Picks a time of day. It fills its share of a Row. */
export function TimeInput({ label, value, onChange }) {
  const { formatter, now } = usePool();
  return (
    <LabeledPicker
      mode="time"
      label={label}
      title={formatter.formatTimeOfDay(value)}
      value={toLocalDate(toDateKey(now), value)}
      onChange={(picked) => onChange(toTimeOfDay(picked))}
    />
  );
}

/** Picks a past ISO timestamp. The field is null, which means now, until the owner picks. */
export function PastTimestampField({ name }) {
  const { now } = usePool();
  const { field } = useController({ name });
  const dateKey = toDateKey(field.value ?? now);
  const timeOfDay = toTimeOfDay(field.value ?? now);
  const setTimestamp = (...localParts) => field.onChange(toLocalDate(...localParts).toISOString());
  return (
    <Stack gap="xs">
      <Row gap="sm" align="flex-start">
        <DateInput
          label="Date"
          value={dateKey}
          maximumDate={new Date(now)}
          onChange={(picked) => setTimestamp(picked, timeOfDay)}
        />
        <TimeInput
          label="Time"
          value={timeOfDay}
          onChange={(picked) => setTimestamp(dateKey, picked)}
        />
      </Row>
      <FieldError name={name} />
    </Stack>
  );
}
