import { formatCount, formatTime, formatWeekdayDate, getLocalDate } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import type { Resource } from '../hooks/resource';
import { useToday } from '../hooks/useClock';
import { useSalon } from '../hooks/useProfile';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { Banner } from './Banner';
import { Delayed } from './Delayed';

function formatLastSync(lastSyncedAtMs: number, today: string, timeZone: string): string {
  const date = getLocalDate(lastSyncedAtMs, timeZone);
  const time = formatTime(lastSyncedAtMs, timeZone);
  return date === today ? `Last synced at ${time}` : `Last synced ${formatWeekdayDate(date)} at ${time}`;
}

/** Reports that `resource` comes from the cache, and how many changes are unsent. Otherwise it is empty. */
export function SyncBanner({ resource }: { resource: Resource<unknown> }): ReactElement | null {
  const { isOffline, lastSyncedAtMs, pendingEntryCount } = useSyncStatus(resource);
  const { timeZone } = useSalon();
  const today = useToday();
  const pendingText =
    pendingEntryCount > 0 ? `${formatCount(pendingEntryCount, 'change')} waiting to send` : null;

  if (isOffline && lastSyncedAtMs !== null) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Offline"
        message={formatLastSync(lastSyncedAtMs, today, timeZone)}
        detail={pendingText}
      />
    );
  }
  if (pendingText === null) return null;
  return (
    <Delayed>
      <Banner tone="info" icon="cloud-upload" title={pendingText} />
    </Delayed>
  );
}
