import { getFirstName } from '@amberlane/contracts';
import {
  type AdminDriver,
  MIN_PASSWORD_LENGTH,
  resetPasswordRequestSchema,
} from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ReasonField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { resetDriverPassword } from '../../services/mutations';

/** A plain text field: the dispatcher passes the password on, and the browser must not save it as theirs. */
export const PASSWORD_FIELD_PROPS = {
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. Give it to the driver now: it is not shown again.`,
  autoCapitalize: 'none',
  autoCorrect: 'off',
  spellCheck: false,
};

export function PasswordDialog({ driver }: { driver: AdminDriver }): ReactElement {
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { password: '', reason: '' },
  });

  return (
    <FormDialog
      form={form}
      title={`Reset ${getFirstName(driver.fullName)}'s password`}
      description="The phone is signed out until the driver enters the new password."
      submitLabel="Reset password"
      successMessage="Password reset"
      onSubmit={(request) => resetDriverPassword(driver.id, request)}
    >
      <TextField control={form.control} name="password" label="New password" {...PASSWORD_FIELD_PROPS} />
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={['Forgot the password', 'Lost the phone']}
      />
    </FormDialog>
  );
}
