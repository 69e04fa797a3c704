import type { ComponentType } from 'react';

/** Dates have the form YYYY-MM-DD. */
export interface DatePickerProps {
  date: string;
  minimumDate: string;
  maximumDate: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** A modal picker that is open while mounted. Unmount it in onSelect and onDismiss. */
export type DatePicker = ComponentType<DatePickerProps>;
