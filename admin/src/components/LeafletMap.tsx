import type { Coordinates } from '@amberlane/contracts';
import type { DispatcherAccount } from '@amberlane/contracts/admin';
import { clsx } from 'clsx';
import * as Leaflet from 'leaflet';
import type { LucideIcon } from 'lucide-react';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { useAccount } from '../hooks/useAccount';
import { type Tone, TONE_CLASSES } from './Chip';

const WORLD_ZOOM = 2;
const FIT_OPTIONS: Leaflet.FitBoundsOptions = {
  paddingTopLeft: [72, 40],
  paddingBottomRight: [112, 84],
  maxZoom: 15,
  animate: false,
};

export interface MapMarker {
  id: string;
  position: Coordinates;
  label: string;
  /** A marker without a pin is a small dot, for orientation. */
  pin?: { icon: LucideIcon; tone: Tone };
  isSelected?: boolean;
  onSelect?(): void;
}

export interface LeafletMapProps {
  markers: MapMarker[];
  track?: Coordinates[];
  /** The view is fitted to the content when this changes, and otherwise stays where the user put it. */
  viewKey: string;
  onPick?(position: Coordinates): void;
}

function toLatLng({ lat, lon }: Coordinates): Leaflet.LatLngTuple {
  return [lat, lon];
}

function escapeHtml(text: string): string {
  return new Option(text).innerHTML;
}

function createMap(container: HTMLElement, tiles: DispatcherAccount['mapTiles']): Leaflet.Map {
  const map = Leaflet.map(container, {
    center: [20, 0],
    zoom: WORLD_ZOOM,
    minZoom: WORLD_ZOOM,
    maxZoom: 18,
    zoomSnap: tiles ? 1 : 0.25,
    zoomControl: false,
    attributionControl: false,
    scrollWheelZoom: false,
  });
  Leaflet.control.zoom({ position: 'topright' }).addTo(map);
  Leaflet.control.scale({ imperial: false }).addTo(map);
  if (tiles) {
    Leaflet.control.attribution({ prefix: false }).addTo(map);
    // Public tile servers refuse requests without a Referer, which the console's default policy omits.
    Leaflet.tileLayer(tiles.url, {
      attribution: escapeHtml(tiles.attribution),
      referrerPolicy: 'origin',
    }).addTo(map);
  }
  return map;
}

/** React renders the content, so a label is never parsed as HTML. */
function Marker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactElement {
  const {
    position: { lat, lon },
    label,
    pin,
    isSelected,
    onSelect,
  } = marker;
  const [element] = useState(() => document.createElement('div'));
  const zIndexOffset = (pin ? 1000 : 0) + (isSelected ? 1000 : 0);
  const Tag = onSelect ? 'button' : 'div';

  useEffect(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const layer = Leaflet.marker([lat, lon], {
      icon,
      zIndexOffset,
      keyboard: false,
      interactive: false,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lon, zIndexOffset]);

  return createPortal(
    pin ? (
      <Tag
        onClick={onSelect}
        className={clsx(
          'absolute flex -translate-x-1/2 -translate-y-5 flex-col items-center gap-1',
          onSelect && 'pointer-events-auto',
        )}
      >
        <span
          className={clsx(
            'grid size-10 place-items-center rounded-full border-3 border-white shadow-lg',
            TONE_CLASSES[pin.tone],
          )}
        >
          <pin.icon className="size-4.5" />
        </span>
        <span
          className={clsx(
            'max-w-32 truncate rounded-full px-2.5 py-1 text-xs font-bold shadow-sm',
            isSelected ? 'bg-text text-surface' : 'bg-surface text-text',
          )}
        >
          {label}
        </span>
      </Tag>
    ) : (
      <div className="absolute flex -translate-x-1/2 -translate-y-1 flex-col items-center">
        <span className="size-2 rounded-full bg-muted" />
        <span className="max-w-28 truncate text-xs text-muted">{label}</span>
      </div>
    ),
    element,
  );
}

export function LeafletMap({ markers, track, viewKey, onPick }: LeafletMapProps): ReactElement {
  const { mapTiles } = useAccount();
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = createMap(container, mapTiles);
      const resizeObserver = new ResizeObserver(() => newMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(newMap);
      return () => {
        resizeObserver.disconnect();
        newMap.remove();
      };
    },
    [mapTiles],
  );

  const fitView = useEffectEvent(() => {
    const points = [...markers.map(({ position }) => position), ...(track ?? [])];
    if (!map || points.length === 0) return;
    // Inside a dialog, the map is created while its container still has no size.
    map.invalidateSize().fitBounds(points.map(toLatLng), FIT_OPTIONS);
  });
  useEffect(() => fitView(), [map, viewKey]);

  useEffect(() => {
    if (!map || !track) return;
    const line = Leaflet.polyline(track.map(toLatLng), {
      className: 'stroke-accent',
      weight: 4,
      interactive: false,
    }).addTo(map);
    return () => void line.remove();
  }, [map, track]);

  useEffect(() => {
    if (!map || !onPick) return;
    const pickPosition = ({ latlng }: Leaflet.LeafletMouseEvent): void =>
      onPick({ lat: latlng.lat, lon: latlng.wrap().lng });
    map.on('click', pickPosition);
    return () => void map.off('click', pickPosition);
  }, [map, onPick]);

  return (
    <>
      <div ref={attachMap} role="group" aria-label="Map" className={onPick && 'cursor-crosshair'} />
      {map && markers.map((marker) => <Marker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
