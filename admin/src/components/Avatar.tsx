import { getInitials } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type Tone, TONE_CLASSES } from './Chip';

export function Avatar({ fullName, tone = 'neutral' }: { fullName: string; tone?: Tone }): ReactElement {
  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-10 shrink-0 place-items-center rounded-full text-caption font-extrabold',
        TONE_CLASSES[tone],
      )}
    >
      {getInitials(fullName)}
    </span>
  );
}
