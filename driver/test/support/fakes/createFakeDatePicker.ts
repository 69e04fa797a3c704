import type { DatePickerProps } from '../../../src/adapters/datePicker';
import { createPropsRecorder } from './createPropsRecorder';

/** Returns the component, with its controls as properties. */
export function createFakeDatePicker() {
  const picker = createPropsRecorder<DatePickerProps>('DatePicker');

  function DatePicker(props: DatePickerProps) {
    picker.useRecordedProps(props);
    return null;
  }

  return Object.assign(DatePicker, {
    isOpen: picker.isMounted,
    getProps: picker.getProps,
    selectDate: (date: string) => picker.getProps().onSelect(date),
    dismiss: () => picker.getProps().onDismiss(),
  });
}
