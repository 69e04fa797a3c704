import { DATE_FORMAT } from '@amberlane/contracts';
import moment from 'moment';
import type { DatePickerProps } from '../datePicker';

// The native pickers work in the device's time zone, whereas new Date('YYYY-MM-DD') and toISOString use UTC.

export interface DeviceDates {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** `value` is clamped to the range, because the picker shows the nearest limit without reporting it. */
export function toDeviceDates(
  dates: Pick<DatePickerProps, 'date' | 'minimumDate' | 'maximumDate'>,
): DeviceDates {
  const minimum = moment(dates.minimumDate);
  const maximum = moment(dates.maximumDate).endOf('day');
  return {
    value: moment.min(moment.max(moment(dates.date), minimum), maximum).toDate(),
    minimumDate: minimum.toDate(),
    maximumDate: maximum.toDate(),
  };
}

export function formatDeviceDate(deviceDate: Date): string {
  return moment(deviceDate).format(DATE_FORMAT);
}
