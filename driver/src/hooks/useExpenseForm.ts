import {
  createExpenseRequestSchema,
  ERROR_MESSAGES,
  type ExpenseSuggestion,
  validateBillDate,
} from '@amberlane/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../context/ServicesContext';
import type { ExpenseDraft } from '../services/expenses/draftStore';
import { applySuggestion, type DraftValues, type SuggestibleField } from '../services/expenses/draftValues';
import { useToday } from './useClock';
import { useIsOffline } from './useSyncStatus';

/** In display order. */
const FIELD_NAMES = ['type', 'amount', 'billDate', 'note'] as const;

export type ExpenseFieldName = (typeof FIELD_NAMES)[number];

/** The latest submit that failed validation. */
interface InvalidSubmit {
  id: number;
  firstInvalidField?: ExpenseFieldName;
}

export interface ExpenseFormState {
  values: DraftValues;
  errors: FieldErrors<DraftValues>;
  invalidSubmit: InvalidSubmit;
  /** Sets a value that no suggestion overwrites afterwards. */
  setField<Field extends SuggestibleField>(field: Field, value: DraftValues[Field]): void;
  setNote(note: string): void;
  isReadingPhoto: boolean;
  submission: UseMutationResult<void, Error, DraftValues>;
  submitForm(): void;
}

interface SubmissionHandlers {
  onSuccess(): void;
  onError(error: Error): void;
}

const typedFieldsSchema = createExpenseRequestSchema.omit({ photoUrl: true });

/** `acceptedDate` is the date of the expense being edited, which stays valid however old it gets. */
function createResolver(today: string, acceptedDate: string | null): Resolver<DraftValues> {
  return (values) => {
    const issues = typedFieldsSchema.safeParse(values).error?.issues ?? [];
    const errors = Object.fromEntries(
      issues.map(({ path, message }) => [path[0], { type: 'validate', message }]),
    );
    const dateErrorCode = values.billDate === acceptedDate ? null : validateBillDate(values.billDate, today);
    if (dateErrorCode) errors.billDate = { type: 'validate', message: ERROR_MESSAGES[dateErrorCode] };
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

/** The form of one draft. It stores each change, and fills untouched fields from the photo. */
export function useExpenseForm(draft: ExpenseDraft, handlers: SubmissionHandlers): ExpenseFormState {
  const { expenses } = useAccount();
  const today = useToday();
  const isOffline = useIsOffline();
  const { id: draftId, photoFileName } = draft;
  const [acceptedDate] = useState(draft.isEdit ? draft.values.billDate : null);
  const form = useForm({ defaultValues: draft.values, resolver: createResolver(today, acceptedDate) });
  const { errors, isSubmitted } = form.formState;
  const [invalidSubmit, setInvalidSubmit] = useState<InvalidSubmit>({ id: 0 });
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const submission = useMutation({
    mutationFn: (submittedValues: DraftValues) => expenses.submitDraft(draftId, submittedValues),
  });
  const { mutate: fetchSuggestion, isPending: isReadingPhoto } = useMutation({
    mutationFn: expenses.fetchSuggestion,
  });

  function setValues(nextValues: DraftValues): void {
    if (submission.isPending) return;
    form.setValues(nextValues, { shouldValidate: isSubmitted });
    // Submit stores the values again and reports a storage failure.
    expenses.drafts.saveValues(draft, nextValues).catch(() => undefined);
  }

  function handleInvalidSubmit(fieldErrors: FieldErrors<DraftValues>): void {
    const firstInvalidField = FIELD_NAMES.find((field) => fieldErrors[field]);
    setInvalidSubmit(({ id }) => ({ id: id + 1, firstInvalidField }));
  }

  const handleSuggestion = useEffectEvent((suggestion: ExpenseSuggestion) => {
    if (draft.stage !== 'submitted') setValues(applySuggestion(form.getValues(), suggestion, today));
  });

  useEffect(() => {
    if (photoFileName) fetchSuggestion(draftId, { onSuccess: (suggestion) => handleSuggestion(suggestion) });
  }, [draftId, photoFileName, fetchSuggestion]);

  return {
    values,
    errors,
    invalidSubmit,
    setField(field, value) {
      const currentValues = form.getValues();
      setValues({
        ...currentValues,
        [field]: value,
        sources: { ...currentValues.sources, [field]: 'driver' },
      });
    },
    setNote: (note) => setValues({ ...form.getValues(), note }),
    isReadingPhoto: isReadingPhoto && !isOffline,
    submission,
    submitForm: form.handleSubmit(
      (validValues) => submission.mutate(validValues, handlers),
      handleInvalidSubmit,
    ),
  };
}
