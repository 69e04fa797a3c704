import { isTripOpen, type Trip } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallOfficeButton, CallOfficeIconButton } from '../../components/CallOfficeButton';
import { Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SpeakerSlot } from '../../components/SpeakerSlot';
import { SyncBanner } from '../../components/SyncBanner';
import { RADII } from '../../constants/tokens';
import { useAdapters } from '../../context/ServicesContext';
import type { Resource } from '../../hooks/resource';
import { useTrip } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/types';
import { PinDiagram } from './PinDiagram';
import { TripActions } from './TripActions';
import { getTripEndpoints } from './tripPresentation';
import { TripSkeleton } from './TripSkeleton';
import { TripSummary } from './TripSummary';

const MIN_MAP_HEIGHT = 200;
// The system bars, and a sheet that shows a typical trip without scrolling.
const RESERVED_HEIGHT = 590;

export function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>): ReactElement {
  const insets = useSafeAreaInsets();
  const resource = useTrip(route.params.tripId);
  const trip = resource.data;
  if (!trip) return <UnavailableTrip resource={resource} />;

  return (
    <Screen isFullBleed>
      <MapHeader trip={trip} />
      <View
        className="flex-1 overflow-hidden rounded-t-hero bg-surface"
        style={{ marginTop: -RADII.hero, paddingBottom: insets.bottom }}
      >
        <ScreenBody onRefresh={resource.refetch} className="pt-4">
          <Notices />
          <SyncBanner resource={resource} />
          <TripSummary trip={trip} />
        </ScreenBody>
        {isTripOpen(trip) && (
          <>
            <Divider />
            <ScreenFooter>
              <TripActions trip={trip} />
            </ScreenFooter>
          </>
        )}
      </View>
    </Screen>
  );
}

function MapHeader({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { TripMap } = useAdapters();
  const insets = useSafeAreaInsets();
  const visibleHeight = Math.max(MIN_MAP_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  const endpoints = getTripEndpoints(trip);

  return (
    // The map continues under the status bar and the sheet's rounded corners.
    <View style={{ height: insets.top + visibleHeight + RADII.hero }}>
      {TripMap ? <TripMap {...endpoints} /> : <PinDiagram {...endpoints} visibleHeight={visibleHeight} />}
      <View className="absolute inset-x-0 flex-row gap-3 px-gutter pt-2" style={{ top: insets.top }}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <SpeakerSlot />
        <CallOfficeIconButton />
      </View>
    </View>
  );
}

/** The trip is still loading, failed to load, or is no longer this driver's. */
function UnavailableTrip({ resource }: { resource: Resource<Trip | null> }): ReactElement {
  return (
    <Screen>
      <StackHeader title="Trip" />
      <ScreenBody>
        <ResourceView
          resource={resource}
          skeleton={<TripSkeleton hasPassenger />}
          errorTitle="Could not load this trip"
        >
          {() => (
            <EmptyState
              icon="swap-horizontal"
              title="This trip is no longer yours"
              message="The office removed it or gave it to another driver."
            >
              <CallOfficeButton variant="secondary" />
            </EmptyState>
          )}
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}
