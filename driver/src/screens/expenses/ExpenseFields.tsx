import { EXPENSE_TYPE_LABELS, EXPENSE_TYPES } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusChip } from '../../components/StatusChip';
import { TextField } from '../../components/TextField';
import type { ExpenseFormState } from '../../hooks/useExpenseForm';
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
  const { values, errors, setField, setNote } = form;
  const { currency } = useSalon();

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
      <Field label="Type" labelAccessory={renderSuggestionMark('type')} error={errors.type?.message}>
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
        error={errors.amount?.message}
        prefix={currency}
        placeholder="0.00"
        textVariant="title"
        inputMode="decimal"
        value={values.amount}
        onChangeText={(amount) => setField('amount', amount)}
        // Claims the field, so that a suggestion never lands under the driver's first keystroke.
        onFocus={() => setField('amount', values.amount)}
      />
      <BillDateField
        date={values.billDate}
        labelAccessory={renderSuggestionMark('billDate')}
        error={errors.billDate?.message}
        onChange={(billDate) => setField('billDate', billDate)}
      />
      <TextField
        label="Note (optional)"
        error={errors.note?.message}
        placeholder="Anything the office should know"
        textVariant="body"
        returnKeyType="done"
        value={values.note}
        onChangeText={setNote}
      />
    </>
  );
}
