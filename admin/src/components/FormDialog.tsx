import { type ReactElement, useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { useBlocker } from 'react-router';
import { toast } from 'sonner';
import { closeDialog } from '../hooks/useDialog';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import type { ApiError } from '../services/apiClient';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<DialogProps, 'onClose'> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  onSubmit(values: Output): Promise<unknown>;
}

/** Closes after `onSubmit` resolves, shows its rejection, and asks before it discards typed input. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  successMessage,
  isDestructive,
  onSubmit,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>): ReactElement {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blocker = useBlocker(isDirty && !isSubmitting);
  useUnloadWarning(isDirty);

  function showError({ field, message }: ApiError): void {
    if (field && typeof get(form.getValues(), field) === 'string') {
      form.setError(
        field as Path<Input>,
        { message: message.replace(`${field}: `, '') },
        { shouldFocus: true },
      );
    } else {
      form.setError('root', { message });
    }
  }

  function showSuccess(): void {
    closeDialog();
    toast.success(successMessage);
  }

  function requestClose(): void {
    if (isSubmitting) return;
    if (isDirty) setIsCloseRequested(true);
    else closeDialog();
  }

  function keepEditing(): void {
    setIsCloseRequested(false);
    blocker.reset?.();
  }

  function discardInput(): void {
    blocker.proceed?.();
    closeDialog();
  }

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <form
        noValidate
        autoComplete="off"
        className="flex min-h-0 flex-col"
        onSubmit={form.handleSubmit((values) => onSubmit(values).then(showSuccess, showError))}
      >
        <div className="flex flex-col gap-4 overflow-y-auto px-6 pt-1 pb-3 empty:hidden">{children}</div>
        <div className="space-y-3 px-6 pt-3 pb-6">
          {errors.root && <Notice tone="error">{errors.root.message}</Notice>}
          <div className="flex flex-wrap justify-end gap-2">
            <Button onClick={requestClose}>{isDestructive ? 'Go back' : 'Cancel'}</Button>
            <Button type="submit" variant={isDestructive ? 'danger' : 'primary'} isBusy={isSubmitting}>
              {submitLabel}
            </Button>
          </div>
        </div>
      </form>
      {(isCloseRequested || blocker.state === 'blocked') && (
        <Dialog
          width="narrow"
          title="Discard your changes?"
          description="What you entered has not been saved."
          onClose={keepEditing}
        >
          <div className="flex justify-end gap-2 px-6 pt-3 pb-6">
            <Button onClick={keepEditing}>Keep editing</Button>
            <Button variant="danger" onClick={discardInput}>
              Discard
            </Button>
          </div>
        </Dialog>
      )}
    </Dialog>
  );
}
