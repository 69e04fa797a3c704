import type { ReactElement } from 'react';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useTrips } from '../../hooks/useTrips';
import { TripSkeleton } from '../trips/TripSkeleton';
import { DocumentNotices } from './DocumentNotices';
import { DutyPanel } from './DutyPanel';
import { HomeHeader } from './HomeHeader';
import { NextTripCard } from './NextTripCard';
import { SummaryTiles, SummaryTilesSkeleton } from './SummaryTiles';
import { TrackingWarnings } from './TrackingWarnings';

export function HomeScreen(): ReactElement {
  const todayTrips = useTrips('today');
  const refreshAll = useRefreshAll();

  return (
    <Screen hasCircle>
      <HomeHeader />
      <ScreenBody onRefresh={refreshAll}>
        <Notices />
        <TrackingWarnings />
        <SyncBanner resource={todayTrips} />
        <ResourceView
          resource={{ ...todayTrips, refetch: refreshAll }}
          errorTitle="Could not load your day"
          skeleton={
            <>
              <TripSkeleton hasPassenger />
              <SummaryTilesSkeleton />
            </>
          }
        >
          {(trips) => (
            <>
              <NextTripCard todayTrips={trips} />
              <SummaryTiles todayTrips={trips} />
            </>
          )}
        </ResourceView>
        <DocumentNotices />
      </ScreenBody>
      <DutyPanel />
    </Screen>
  );
}
