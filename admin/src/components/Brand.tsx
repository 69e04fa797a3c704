import type { ReactElement } from 'react';
import logoUrl from '../../../driver/assets/logo.svg';

export function Logo({ className }: { className: string }): ReactElement {
  return <img src={logoUrl} alt="" className={className} />;
}

export function Brand(): ReactElement {
  return (
    <div className="flex shrink-0 items-center gap-3">
      <Logo className="size-10" />
      <p className="text-lg/6 font-extrabold tracking-tight">
        Amberlane <span className="block text-xs font-bold tracking-wider text-accent uppercase">Office</span>
      </p>
    </div>
  );
}
