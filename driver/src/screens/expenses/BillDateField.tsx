import { addDays, formatWeekdayDate, MAX_BILL_AGE_DAYS } from '@amberlane/contracts';
import clsx from 'clsx';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Field, type FieldProps, getInputBoxClass } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useClock';

interface BillDateFieldProps extends Omit<FieldProps, 'label'> {
  date: string;
  onChange(date: string): void;
}

export function BillDateField({ date, onChange, ...fieldProps }: BillDateFieldProps): ReactElement {
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = date === today ? `Today, ${formatWeekdayDate(date)}` : formatWeekdayDate(date);

  return (
    <Field label="Bill date" {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`Bill date: ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        className={clsx(getInputBoxClass({ hasError: Boolean(fieldProps.error) }), 'active:opacity-70')}
      >
        <Icon name="calendar-outline" />
        <Text variant="row" className="flex-1">
          {dateText}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          date={date}
          minimumDate={addDays(today, -MAX_BILL_AGE_DAYS)}
          maximumDate={today}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
