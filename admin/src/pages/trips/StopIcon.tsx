import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TONE_CLASSES } from '../../components/Chip';
import type { StopName } from '../../utils/tripForm';
import { STOP_PINS } from './stopMarkers';

export function StopIcon({ stopName, className }: { stopName: StopName; className?: string }): ReactElement {
  const { icon: Icon, tone } = STOP_PINS[stopName];
  return (
    <span
      className={clsx('grid size-9 shrink-0 place-items-center rounded-full', TONE_CLASSES[tone], className)}
    >
      <Icon className="size-4" />
    </span>
  );
}
