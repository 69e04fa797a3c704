import type { DriverStatus } from '@amberlane/contracts/admin';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DutyChip } from '../../components/StatusChips';
import { useClock } from '../../hooks/useClock';
import { describePositionAge } from '../../utils/statusText';
import { FleetMap } from './FleetMap';

function DriverCaption({
  driver: { session, position, nextTripAt },
}: {
  driver: DriverStatus;
}): ReactElement {
  const { nowMs, formatTime } = useClock();
  if (!session) return <>{nextTripAt ? `Next trip at ${formatTime(nextTripAt)}` : 'No trips waiting'}</>;

  const { text, isStale } = describePositionAge(position, nowMs);
  return (
    <>
      {session.plate} ·{' '}
      <span className={clsx('inline-block', isStale && 'font-bold text-error')}>{text}</span>
    </>
  );
}

export function FleetView({ drivers }: { drivers: DriverStatus[] }): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDriver =
    drivers.find(({ id }) => id === selectedId) ??
    drivers.find(({ dutyState }) => dutyState === 'online') ??
    drivers.find(({ session }) => session);
  const sortedDrivers = drivers.toSorted((first, second) => Number(!first.session) - Number(!second.session));

  return (
    <div className="grid grid-cols-1 gap-4 md:grid-cols-[minmax(0,1fr)_21rem] xl:grid-cols-[minmax(0,1fr)_23.5rem]">
      <FleetMap drivers={drivers} selectedDriver={selectedDriver} onSelect={setSelectedId} />
      <Card title="Drivers" className="max-h-104">
        <ul className="-mx-3 -my-2 space-y-0.5 overflow-y-auto">
          {sortedDrivers.map((driver) => (
            <li key={driver.id}>
              <button
                type="button"
                aria-pressed={driver === selectedDriver}
                onClick={() => setSelectedId(driver.id)}
                className="flex w-full items-center gap-3 rounded-control p-3 text-left -outline-offset-2 hover:bg-raised/50 active:bg-raised aria-pressed:bg-background"
              >
                <Avatar
                  fullName={driver.fullName}
                  tone={driver === selectedDriver ? 'secondary' : 'neutral'}
                />
                <span className="min-w-0 flex-1">
                  <span className="block truncate font-bold">{driver.fullName}</span>
                  <span className="block text-caption text-muted">
                    <DriverCaption driver={driver} />
                  </span>
                </span>
                <DutyChip {...driver} />
              </button>
            </li>
          ))}
        </ul>
      </Card>
    </div>
  );
}
