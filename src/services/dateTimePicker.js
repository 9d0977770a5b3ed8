import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * A platform has either a dialog of its own or a view that the app shows in a sheet.
 * @typedef {object} DateTimePickerService
 * @property {(options: PickerOptions) => void} [openDialog] Calls `onChange` only on confirmation.
 * @property {(props: PickerOptions & { scheme: string }) => JSX.Element} [InlinePicker]
 *
 * @typedef {object} PickerOptions
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {boolean} uses24HourClock
 * @property {(date: Date) => void} onChange
 */

function openDialog({ mode, value, minimumDate, maximumDate, uses24HourClock, onChange }) {
  DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate,
    maximumDate,
    is24Hour: uses24HourClock,
    onValueChange: (event, date) => onChange(date),
  });
}

function InlinePicker({ mode, value, minimumDate, maximumDate, scheme, onChange }) {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={scheme}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

/** @type {DateTimePickerService} */
export const dateTimePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
