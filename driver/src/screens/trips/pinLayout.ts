import type { TripMapProps } from '../../adapters/tripMap';

export interface Point {
  x: number;
  y: number;
}

/**
 * Returns the drop pin's offset from the diagram's center; the pickup pin has the opposite offset.
 * North is up and the bearing is preserved. The offset is the largest that fits within `maxOffset`.
 */
export function getDropPinOffset({ pickup, drop }: TripMapProps, maxOffset: Point): Point {
  // A degree of longitude shortens with the cosine of the latitude.
  const x = (drop.lon - pickup.lon) * Math.cos((pickup.lat * Math.PI) / 180);
  const y = pickup.lat - drop.lat;
  if (x === 0 && y === 0) return { x: maxOffset.x, y: 0 };

  const scale = Math.min(maxOffset.x / Math.abs(x), maxOffset.y / Math.abs(y));
  return { x: x * scale, y: y * scale };
}
