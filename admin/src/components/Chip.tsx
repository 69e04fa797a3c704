import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export const TONE_CLASSES = {
  neutral: 'bg-raised text-muted',
  primary: 'bg-primary text-onPrimary',
  secondary: 'bg-secondary text-onSecondary',
  success: 'bg-successTint text-success',
  warning: 'bg-warningTint text-warning',
  error: 'bg-errorTint text-error',
  info: 'bg-infoTint text-info',
};
export type Tone = keyof typeof TONE_CLASSES;

export function Chip({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <span
      className={clsx(
        'inline-block shrink-0 rounded-full px-2.5 py-1 text-xs font-bold whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
