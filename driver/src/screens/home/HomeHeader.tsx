import {
  DUTY_STATE_LABELS,
  type DutyState,
  getDutyState,
  getFirstName,
  MINUTE_MS,
  toLocalMoment,
} from '@amberlane/contracts';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { LiveRegion } from '../../components/LiveRegion';
import { SpeakerSlot } from '../../components/SpeakerSlot';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import type { ColorName } from '../../constants/tokens';
import { useClockValue } from '../../hooks/useClock';
import { useDutySession } from '../../hooks/useDuty';
import { useDriver, useSalon } from '../../hooks/useProfile';

const DUTY_STATE_COLORS: Record<DutyState, ColorName> = {
  online: 'success',
  break: 'warning',
  off_duty: 'muted',
};

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const { fullName } = useDriver();
  const { timeZone } = useSalon();
  const session = useDutySession().data;
  const greeting = useClockValue((nowMs) => getGreeting(toLocalMoment(nowMs, timeZone).hour()), MINUTE_MS);

  return (
    <View className="flex-row items-center gap-3 px-gutter pb-4 pt-2">
      <SpeakerSlot>
        <View className="flex-row items-center gap-3">
          <Avatar name={fullName} />
          <View className="flex-1">
            <Text variant="caption" color="muted" numberOfLines={1}>
              {greeting}
            </Text>
            <Text role="heading" variant="heading" numberOfLines={1}>
              {getFirstName(fullName)}
            </Text>
          </View>
        </View>
      </SpeakerSlot>
      {session !== undefined && <DutyBadge dutyState={getDutyState(session)} />}
    </View>
  );
}

function DutyBadge({ dutyState }: { dutyState: DutyState }): ReactElement {
  // Home stays mounted all day, so the dot must not animate behind other screens.
  const isFocused = useIsFocused();
  const color = DUTY_STATE_COLORS[dutyState];
  return (
    <LiveRegion
      announcement={DUTY_STATE_LABELS[dutyState]}
      className="min-h-10 flex-row items-center gap-2 rounded-full border border-border bg-surface px-3.5"
    >
      <StatusDot color={color} isPulsing={isFocused && dutyState === 'online'} />
      <Text variant="noticeStrong" color={color}>
        {DUTY_STATE_LABELS[dutyState]}
      </Text>
    </LiveRegion>
  );
}
