import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title: string;
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, actions, className, children }: CardProps): ReactElement {
  return (
    <section aria-label={title} className={clsx('flex min-w-0 flex-col gap-4 card p-5', className)}>
      <div className="flex min-h-8 shrink-0 flex-wrap items-center justify-between gap-2">
        <h2 className="text-lg font-extrabold tracking-tight">{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  );
}
