import { EXPENSE_TYPE_LABELS, EXPENSE_TYPES } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusChip } from '../../components/StatusChip';
import { TextField } from '../../components/TextField';
import type { ExpenseFieldName, ExpenseFormState } from '../../hooks/useExpenseForm';
import { useSalon } from '../../hooks/useProfile';
import type { SuggestibleField } from '../../services/expenses/draftValues';
import { BillDateField } from './BillDateField';
import { EXPENSE_TYPE_TILES } from './expenseAppearance';

const TYPE_SEGMENTS = EXPENSE_TYPES.map((type) => ({
  value: type,
  label: EXPENSE_TYPE_LABELS[type],
  icon: EXPENSE_TYPE_TILES[type].icon,
}));

export function ExpenseFields({ form }: { form: ExpenseFormState }): ReactElement {
  const { values, errors, invalidSubmit, setField, setNote } = form;
  const { currency } = useSalon();

  function getErrorProps(field: ExpenseFieldName): Pick<FieldProps, 'error' | 'scrollRequestId'> {
    return {
      error: errors[field]?.message,
      scrollRequestId: invalidSubmit.firstInvalidField === field ? invalidSubmit.id : undefined,
    };
  }

  function renderSuggestionMark(field: SuggestibleField): ReactElement | null {
    if (values.sources[field] !== 'photo') return null;
    return (
      <StatusChip
        tone="warning"
        icon="scan"
        label={field === 'amount' ? 'Read from photo. Please check.' : 'From photo'}
      />
    );
  }

  return (
    <>
      <Field label="Type" labelAccessory={renderSuggestionMark('type')} {...getErrorProps('type')}>
        <SegmentedControl
          label="Type"
          role="radio"
          segments={TYPE_SEGMENTS}
          value={values.type}
          onChange={(type) => setField('type', type)}
        />
      </Field>
      <TextField
        label="Amount"
        labelAccessory={renderSuggestionMark('amount')}
        {...getErrorProps('amount')}
        prefix={currency}
        placeholder="0.00"
        textVariant="title"
        inputMode="decimal"
        // The iOS decimal pad has no return key, so React Native adds a toolbar with this one.
        enterKeyHint="done"
        value={values.amount}
        onChangeText={(amount) => setField('amount', amount)}
        // Claims the field, so that a suggestion never lands under the driver's first keystroke.
        onFocus={() => setField('amount', values.amount)}
      />
      <BillDateField
        date={values.billDate}
        labelAccessory={renderSuggestionMark('billDate')}
        {...getErrorProps('billDate')}
        onChange={(billDate) => setField('billDate', billDate)}
      />
      <TextField
        label="Note (optional)"
        {...getErrorProps('note')}
        placeholder="Anything the office should know"
        textVariant="body"
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={values.note}
        onChangeText={setNote}
      />
    </>
  );
}
