import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { Button } from './Button';
import { Select } from './Select';

interface FieldBinding<Input extends FieldValues> {
  control: Control<Input, unknown, FieldValues>;
  name: Path<Input>;
}

export interface FieldProps<Input extends FieldValues> extends FieldBinding<Input> {
  label: string;
  hint?: string;
  className?: string;
}

type InputBinding<Input extends FieldValues> = Omit<ControllerRenderProps<Input>, 'value'> & {
  value: string;
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
};

/** Connects an input to the form, to its label, and to its hint or error. */
export function Field<Input extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  children,
}: FieldProps<Input> & { children(binding: InputBinding<Input>): ReactNode }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const id = useId();
  const messageId = `${id}-message`;

  return (
    <div className={className}>
      <label htmlFor={id} className="mb-1.5 block text-caption font-bold">
        {label}
      </label>
      {children({ ...field, id, 'aria-invalid': fieldState.invalid, 'aria-describedby': messageId })}
      <p id={messageId} aria-live="polite" className="text-caption text-muted not-empty:mt-1.5">
        {fieldState.error ? <span className="font-bold text-error">{fieldState.error.message}</span> : hint}
      </p>
    </div>
  );
}

export function TextField<Input extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  ...inputProps
}: FieldProps<Input> & ComponentProps<'input'>): ReactElement {
  return (
    <Field control={control} name={name} label={label} hint={hint} className={className}>
      {(binding) => <input className="input" {...binding} {...inputProps} />}
    </Field>
  );
}

export function SelectField<Input extends FieldValues>({
  children,
  ...fieldProps
}: FieldProps<Input> & { children: ReactNode }): ReactElement {
  return <Field {...fieldProps}>{(binding) => <Select {...binding}>{children}</Select>}</Field>;
}

export function ReasonField<Input extends FieldValues>({
  suggestions,
  ...fieldBinding
}: FieldBinding<Input> & { suggestions: string[] }): ReactElement {
  return (
    <Field {...fieldBinding} label="Reason" hint="Saved in the log with your name and the time.">
      {(binding) => (
        <>
          <input className="input" {...binding} />
          <div className="my-2 flex flex-wrap gap-1.5">
            {suggestions.map((reason) => (
              <Button key={reason} size="small" variant="subtle" onClick={() => binding.onChange(reason)}>
                {reason}
              </Button>
            ))}
          </div>
        </>
      )}
    </Field>
  );
}
