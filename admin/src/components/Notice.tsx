import { clsx } from 'clsx';
import { type LucideIcon, TriangleAlert } from 'lucide-react';
import type { AriaRole, ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './Chip';

export interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  role?: AriaRole;
  actions?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = TriangleAlert,
  role = 'alert',
  actions,
  children,
}: NoticeProps): ReactElement {
  return (
    <div
      role={role}
      className={clsx(
        'flex flex-wrap items-center justify-end gap-x-3 rounded-control p-1.5 pl-4',
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex min-w-0 flex-1 basis-52 gap-3 py-1.5 pr-2 wrap-anywhere">
        <Icon className="mt-px size-4.5 shrink-0" />
        <div>{children}</div>
      </div>
      {actions && <div className="flex gap-1.5">{actions}</div>}
    </div>
  );
}
