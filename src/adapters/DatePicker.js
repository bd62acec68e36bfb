import NativeDatePicker from 'react-native-date-picker';

/** Mounted only while open: on Android, a picker's render removes every other picker's listeners. */
export function DatePicker(pickerProps) {
  return pickerProps.open ? <NativeDatePicker {...pickerProps} /> : null;
}
