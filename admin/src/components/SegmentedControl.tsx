import { type ReactElement, useId } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const groupName = useId();

  return (
    <div
      role="radiogroup"
      aria-label={label}
      className="flex min-h-11 rounded-tile border border-border bg-surface"
    >
      {(Object.keys(labelsByValue) as Value[]).map((option) => (
        <label key={option} className="relative flex flex-auto p-[3px]">
          <input
            type="radio"
            name={groupName}
            checked={option === value}
            onChange={() => onChange(option)}
            className="peer absolute inset-0 size-full cursor-pointer appearance-none rounded-tile -outline-offset-1"
          />
          <span className="grid flex-1 place-items-center rounded-[10px] px-3 text-center font-bold text-muted peer-checked:bg-secondary peer-checked:text-onSecondary peer-not-checked:peer-hover:bg-raised">
            {labelsByValue[option]}
          </span>
        </label>
      ))}
    </div>
  );
}
