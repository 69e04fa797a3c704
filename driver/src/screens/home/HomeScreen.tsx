import type { ReactElement } from 'react';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useTripInProgress, useTrips } from '../../hooks/useTrips';
import { TripActions } from '../trips/TripActions';
import { TripSkeleton } from '../trips/TripSkeleton';
import { DocumentNotices } from './DocumentNotices';
import { DutyPanel } from './DutyPanel';
import { HomeHeader } from './HomeHeader';
import { NextTripCard } from './NextTripCard';
import { SummaryTiles, SummaryTilesSkeleton } from './SummaryTiles';
import { TrackingWarnings } from './TrackingWarnings';

export function HomeScreen(): ReactElement {
  const todayTrips = useTrips('today');
  const tripInProgress = useTripInProgress();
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
              {tripInProgress && <TripActions trip={tripInProgress} />}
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
