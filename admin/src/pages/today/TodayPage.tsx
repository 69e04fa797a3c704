import { formatCount, toCalendarMoment } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { useClock } from '../../hooks/useClock';
import { useOverview } from '../../hooks/useOverview';
import { NewTripButton } from '../trips/NewTripButton';
import { TripList } from '../trips/TripList';
import { AlertList } from './AlertList';
import { FleetView } from './FleetView';
import { SetupGuide } from './SetupGuide';

export function TodayPage(): ReactElement {
  const query = useOverview();
  const { today } = useClock();
  const dateText = toCalendarMoment(today).format('dddd D MMMM');
  const countText = query.data?.tripCount
    ? ` · ${formatCount(query.data.tripCount, 'trip')}, ${query.data.completedTripCount} done`
    : '';
  const isFirstRun = query.data?.drivers.length === 0;

  return (
    <>
      <PageHeader title="Today" subtitle={dateText + countText}>
        {!isFirstRun && <NewTripButton date={today} />}
      </PageHeader>
      <QueryView query={query}>
        {({ alerts, drivers }) => (
          <>
            <AlertList alerts={alerts} />
            {isFirstRun ? <SetupGuide /> : <FleetView drivers={drivers} />}
            {!isFirstRun && <TripList date={today} />}
          </>
        )}
      </QueryView>
    </>
  );
}
