import { addMonths, formatFigure, formatMonth, getLocalMonth, MINUTE_MS } from '@amberlane/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { LiveRegion } from '../../components/LiveRegion';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useClockValue } from '../../hooks/useClock';
import { useMonthlyStats, useSalon } from '../../hooks/useProfile';
import { getErrorMessage } from '../../utils/appError';

const FIGURES = [
  { key: 'dutyDays', label: 'Duty days' },
  { key: 'trips', label: 'Trips' },
  { key: 'km', label: 'km' },
  { key: 'hours', label: 'Hours' },
] as const;

export function MonthlyStatsCard(): ReactElement {
  const { timeZone } = useSalon();
  const currentMonth = useClockValue((nowMs) => getLocalMonth(nowMs, timeZone), MINUTE_MS);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(currentMonth, monthOffset);

  return (
    <HeroCard className="gap-3">
      <View className="-mx-1.5 -mt-1.5 flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="tonal"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <LiveRegion announcement={formatMonth(month)} className="flex-1">
          <Text variant="row" className="text-center">
            {formatMonth(month)}
          </Text>
        </LiveRegion>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="tonal"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View className="min-h-14 justify-center">
        <MonthFigures month={month} />
      </View>
    </HeroCard>
  );
}

function MonthFigures({ month }: { month: string }): ReactElement {
  const { data: stats, error, refetch } = useMonthlyStats(month);

  if (!stats && error) {
    return (
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">Could not load this month</Text>
          <Text variant="caption" color="muted">
            {getErrorMessage(error)}
          </Text>
        </View>
        <Button label="Retry" isCompact onPress={refetch} />
      </View>
    );
  }

  if (!stats) {
    return (
      <SkeletonGroup>
        <View className="flex-row gap-4">
          {FIGURES.map(({ key }) => (
            <Skeleton key={key} className="h-12 flex-1 rounded-tile" />
          ))}
        </View>
      </SkeletonGroup>
    );
  }

  // A trip belongs to its finish date, so a month can have trips without a duty day.
  if (stats.dutyDays === 0 && stats.trips === 0) {
    return (
      <View className="items-center">
        <Text variant="heading">No duty this month</Text>
        <Text variant="caption" color="muted" className="text-center">
          Days, trips, km and hours add up here.
        </Text>
      </View>
    );
  }

  return (
    <View className="-mx-2 flex-row flex-wrap gap-2">
      {FIGURES.map(({ key, label }) => (
        <Stat key={key} label={label} value={formatFigure(stats[key])} variant="subtitle" color="primary" />
      ))}
    </View>
  );
}
