import type { DatePickerProps } from '@amberlane/driver/src/adapters/datePicker';
import { type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(date);

  return createPortal(
    <dialog ref={showDialog} className="date-dialog" aria-label="Date picker" onCancel={onDismiss}>
      <form method="dialog" onSubmit={() => onSelect(selectedDate)}>
        <label>
          Select date
          <input
            type="date"
            required
            min={minimumDate}
            max={maximumDate}
            value={selectedDate}
            onChange={(event) => setSelectedDate(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
