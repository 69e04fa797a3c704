import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES } from './Chip';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

/** Draws its own card, except inside a section or dialog, which already is one. */
export function EmptyState({ icon: Icon, title, message, isError, children }: EmptyStateProps): ReactElement {
  return (
    <div
      role={isError ? 'alert' : undefined}
      className="flex flex-col items-center card px-6 py-14 text-center in-[section,dialog]:border-0 in-[section,dialog]:py-6"
    >
      <span
        className={clsx(
          'grid size-16 place-items-center rounded-full',
          isError ? TONE_CLASSES.error : 'bg-primaryTint text-accent',
        )}
      >
        <Icon className="size-7" />
      </span>
      <h2 className="mt-4 text-lg font-extrabold tracking-tight">{title}</h2>
      <p className="mt-1 max-w-sm text-balance text-muted">{message}</p>
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}
