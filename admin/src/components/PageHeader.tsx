import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useOverview } from '../hooks/useOverview';
import { LinkButton } from './Button';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  chip?: ReactNode;
  parentPath?: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, chip, parentPath, children }: PageHeaderProps): ReactElement {
  const alertCount = useOverview().data?.alerts.length;

  return (
    <header className="flex min-h-14 flex-wrap items-center justify-between gap-3">
      <title>{`${alertCount ? `(${alertCount}) ` : ''}${title} · Amberlane Office`}</title>
      <div className="flex min-w-0 grow items-center gap-4 max-sm:basis-36">
        {parentPath && <LinkButton to={parentPath} size="icon" icon={ArrowLeft} aria-label="Back" />}
        <div className="min-w-0 wrap-anywhere">
          <div className="flex flex-wrap items-center gap-x-3">
            <h1 className="text-title">{title}</h1>
            {chip}
          </div>
          <p className="text-muted">{subtitle}</p>
        </div>
      </div>
      {children && <div className="flex flex-wrap items-center gap-2">{children}</div>}
    </header>
  );
}
