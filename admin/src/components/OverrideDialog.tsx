import { type OverrideRequest, overrideRequestSchema } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ReasonField } from './Fields';
import { FormDialog } from './FormDialog';

export interface OverrideDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  suggestedReasons: string[];
  onSubmit(request: OverrideRequest): Promise<unknown>;
  children?: ReactNode;
}

/** For an override whose only input is its reason. */
export function OverrideDialog({ suggestedReasons, children, ...props }: OverrideDialogProps): ReactElement {
  const form = useForm({ resolver: zodResolver(overrideRequestSchema), defaultValues: { reason: '' } });

  return (
    <FormDialog {...props} form={form}>
      {children}
      <ReasonField control={form.control} name="reason" suggestions={suggestedReasons} />
    </FormDialog>
  );
}
