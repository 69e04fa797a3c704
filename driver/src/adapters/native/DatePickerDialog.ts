import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../datePicker';
import { formatDeviceDate, toDeviceDates } from './deviceDates';

/** Android's date picker, which is a system dialog and renders no view. */
export function DatePickerDialog({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  // Effect events keep a parent's re-render from reopening the dialog, which would reset its selection.
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...toDeviceDates({ date, minimumDate, maximumDate }),
      onValueChange: (_event, deviceDate) => handleSelect(formatDeviceDate(deviceDate)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date, minimumDate, maximumDate]);

  return null;
}
