import { formatDuration, type LocationPoint, MINUTE_MS } from '@amberlane/contracts';
import { STALE_POSITION_AGE_MS } from '@amberlane/contracts/admin';

export function describePositionAge(
  position: Pick<LocationPoint, 'recordedAt'> | null,
  nowMs: number,
): { text: string; isStale: boolean } {
  if (!position) return { text: 'no position yet', isStale: true };
  const ageMs = nowMs - Date.parse(position.recordedAt);
  if (ageMs > STALE_POSITION_AGE_MS) return { text: `no signal for ${formatDuration(ageMs)}`, isStale: true };
  return { text: ageMs < MINUTE_MS ? 'seen just now' : `seen ${formatDuration(ageMs)} ago`, isStale: false };
}
