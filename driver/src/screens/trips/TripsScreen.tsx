import {
  formatRelativeDate,
  formatWeekdayDate,
  getLocalDate,
  type Trip,
  type TripScope,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { Notices } from '../../components/Notices';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useNotices } from '../../hooks/useNotices';
import { useSalon } from '../../hooks/useProfile';
import { useTrips } from '../../hooks/useTrips';
import type { TabScreenProps } from '../../navigation/types';
import { TripRow } from './TripRow';
import { TripSkeleton } from './TripSkeleton';

const SKELETON_ROW_COUNT = 3;

const SCOPE_SEGMENTS: Segment<TripScope>[] = [
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'completed', label: 'Completed' },
];

const EMPTY_STATES: Record<TripScope, { icon: IconName; title: string; message: string }> = {
  today: {
    icon: 'car-sport',
    title: 'No trips today',
    message: 'Trips appear here as soon as the office assigns them.',
  },
  upcoming: {
    icon: 'calendar',
    title: 'No upcoming trips',
    message: 'Trips after today appear here.',
  },
  completed: { icon: 'flag', title: 'No completed trips', message: 'Every trip you finish is listed here.' },
};

export function TripsScreen({ navigation, route }: TabScreenProps<'Trips'>): ReactElement {
  const scope = route.params?.scope ?? 'today';
  const trips = useTrips(scope);
  const { timeZone } = useSalon();
  const today = useToday();
  const hasNotices = useNotices().length > 0;

  function setScope(nextScope: TripScope): void {
    navigation.setParams({ scope: nextScope });
  }

  function formatTripDay(trip: Trip): string {
    return formatRelativeDate(getLocalDate(trip.finishedAt ?? trip.scheduledAt, timeZone), today);
  }

  return (
    <Screen>
      <TabHeader
        title="Trips"
        trailing={
          <Text variant="noticeStrong" color="muted">
            {formatWeekdayDate(today)}
          </Text>
        }
      />
      <View className="gap-3 px-gutter pb-3">
        <SyncBanner resource={trips} />
        <SegmentedControl
          role="tab"
          label="Trip lists"
          segments={SCOPE_SEGMENTS}
          value={scope}
          onChange={setScope}
        />
      </View>
      <PagedList
        // Each list starts at its own top.
        key={scope}
        resource={trips}
        header={hasNotices ? <Notices /> : undefined}
        renderItem={(trip) => <TripRow trip={trip} />}
        getSectionTitle={scope === 'today' ? undefined : formatTripDay}
        skeleton={Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <TripSkeleton key={index} />
        ))}
        errorTitle="Could not load your trips"
        emptyState={
          <EmptyState {...EMPTY_STATES[scope]}>
            {scope === 'today' && (
              <Button label="See upcoming trips" variant="secondary" onPress={() => setScope('upcoming')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
