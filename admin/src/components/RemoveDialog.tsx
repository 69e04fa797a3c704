import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog } from './FormDialog';

interface RemoveDialogProps {
  title: string;
  description: string;
  successMessage: string;
  onSubmit(): Promise<void>;
}

export function RemoveDialog(props: RemoveDialogProps): ReactElement {
  return <FormDialog {...props} form={useForm()} width="narrow" submitLabel="Remove" isDestructive />;
}
