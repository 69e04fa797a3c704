import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

export function Select(props: ComponentProps<'select'>): ReactElement {
  return (
    <div className="relative">
      <select className="input cursor-pointer appearance-none truncate pr-10" {...props} />
      <ChevronDown className="pointer-events-none absolute top-3.5 right-3.5 size-4 text-muted" />
    </div>
  );
}
