import { addDays, dateSchema, idSchema, toCalendarMoment } from '@amberlane/contracts';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, IconButton } from '../../components/Button';
import { PageHeader } from '../../components/PageHeader';
import { Select } from '../../components/Select';
import { useClock } from '../../hooks/useClock';
import { useDrivers } from '../../hooks/useDrivers';
import { useSearchParam } from '../../hooks/useSearchParam';
import { NewTripButton } from './NewTripButton';
import { TripList } from './TripList';

export function TripsPage(): ReactElement {
  const { today } = useClock();
  // The input passes through values such as 0002-01-09 while a year is being typed.
  const [dateInput = today, setDate] = useSearchParam('date', z.string());
  const date = dateSchema.safeParse(dateInput).data ?? today;
  const [driverId, setDriverId] = useSearchParam('driver', idSchema);
  const drivers = useDrivers().data;

  return (
    <>
      <PageHeader title="Trips" subtitle={toCalendarMoment(date).format('dddd D MMMM YYYY')}>
        <NewTripButton date={date < today ? today : date} />
      </PageHeader>
      <div className="flex flex-wrap items-center gap-2">
        <IconButton
          variant="outline"
          label="Previous day"
          icon={ChevronLeft}
          onClick={() => setDate(addDays(date, -1))}
        />
        <input
          type="date"
          aria-label="Day"
          className="input w-38"
          value={dateInput}
          onChange={(event) => setDate(event.target.value)}
        />
        <IconButton
          variant="outline"
          label="Next day"
          icon={ChevronRight}
          onClick={() => setDate(addDays(date, 1))}
        />
        {date !== today && <Button onClick={() => setDate(today)}>Today</Button>}
        <div className="w-full sm:ml-auto sm:w-56">
          <Select
            aria-label="Filter by driver"
            value={driverId ?? ''}
            onChange={(event) => setDriverId(event.target.value)}
          >
            <option value="">All drivers</option>
            {drivers?.map(({ id, fullName }) => (
              <option key={id} value={id}>
                {fullName}
              </option>
            ))}
          </Select>
        </div>
      </div>
      <TripList date={date} driverId={driverId} />
    </>
  );
}
