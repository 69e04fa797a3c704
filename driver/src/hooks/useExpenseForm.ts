import {
  createExpenseRequestSchema,
  ERROR_MESSAGES,
  type ExpenseSuggestion,
  validateBillDate,
} from '@amberlane/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../context/ServicesContext';
import type { ExpenseDraft } from '../services/expenses/draftStore';
import { applySuggestion, type DraftValues, type SuggestibleField } from '../services/expenses/draftValues';
import { useToday } from './useClock';
import { useIsOffline } from './useSyncStatus';

export interface ExpenseFormState {
  values: DraftValues;
  errors: FieldErrors<DraftValues>;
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

function createResolver(today: string): Resolver<DraftValues> {
  return (values) => {
    const issues = typedFieldsSchema.safeParse(values).error?.issues ?? [];
    const errors = Object.fromEntries(
      issues.map(({ path, message }) => [path[0], { type: 'validate', message }]),
    );
    const dateErrorCode = validateBillDate(values.billDate, today);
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
  const form = useForm({ defaultValues: draft.values, resolver: createResolver(today) });
  const { errors, isSubmitted } = form.formState;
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
    expenses.drafts
      .updateDraft(draftId, () => ({ values: nextValues, stage: 'changed' }))
      .catch(() => undefined);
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
    submitForm: form.handleSubmit((validValues) => submission.mutate(validValues, handlers)),
  };
}
