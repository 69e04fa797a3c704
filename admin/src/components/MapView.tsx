import type { Coordinates } from '@amberlane/contracts';
import { clsx } from 'clsx';
import { ExternalLink } from 'lucide-react';
import { lazy, type ReactElement, type ReactNode, Suspense } from 'react';
import { getMapsUrl } from '../utils/positions';
import { LinkButton } from './Button';
import type { LeafletMapProps } from './LeafletMap';

const LeafletMap = lazy(async () => ({ default: (await import('./LeafletMap')).LeafletMap }));

interface MapViewProps extends LeafletMapProps {
  className: string;
  /** Covers the map. */
  emptyMessage?: string;
  footer?: ReactNode;
}

export function MapView({ className, emptyMessage, footer, ...mapProps }: MapViewProps): ReactElement {
  return (
    <div
      className={clsx(
        'relative flex min-w-0 flex-col overflow-hidden rounded-card border border-border bg-map',
        className,
      )}
    >
      <div
        inert={emptyMessage !== undefined}
        className="isolate grid flex-1 inert:**:[.leaflet-control]:hidden"
      >
        <Suspense fallback={<div role="status" aria-label="Loading" />}>
          <LeafletMap {...mapProps} />
        </Suspense>
      </div>
      {emptyMessage && (
        <p className="absolute inset-0 m-auto size-fit max-w-72 rounded-control bg-surface px-5 py-4 text-center text-muted shadow-sm">
          {emptyMessage}
        </p>
      )}
      {footer && (
        <div className="flex flex-wrap items-center gap-2 border-t border-border bg-surface px-5 py-2.5">
          {footer}
        </div>
      )}
    </div>
  );
}

export function MapsLink({ position }: { position: Coordinates }): ReactElement {
  return (
    <LinkButton to={getMapsUrl(position)} target="_blank" size="small" variant="subtle" icon={ExternalLink}>
      Open in maps
    </LinkButton>
  );
}
