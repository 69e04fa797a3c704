import type { ReactElement, ReactNode } from 'react';

/** Omits the labels whose value is empty. */
export function DetailList({ valuesByLabel }: { valuesByLabel: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="-my-2.5 divide-y divide-border">
      {Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="flex justify-between gap-6 py-2.5">
            <dt className="shrink-0 text-muted">{label}</dt>
            <dd className="text-right font-bold wrap-anywhere whitespace-pre-line">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
