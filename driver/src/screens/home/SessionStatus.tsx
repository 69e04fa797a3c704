import { type DutySession, findOpenBreak, formatDuration, formatTime } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PlateBadge } from '../../components/PlateBadge';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useClockValue } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import { useLocationSharing } from '../../hooks/useTracking';

const SHARING_LABELS = {
  on: 'Sharing your location with the office',
  limited: 'Location sharing is limited',
  off: 'Your location is not being shared',
};

export function SessionStatus({ session }: { session: DutySession }): ReactElement {
  const { timeZone } = useSalon();
  const openBreak = findOpenBreak(session);
  const { startedAt } = openBreak ?? session;
  const { plate, make, model } = session.vehicle;

  return (
    <View>
      <Text variant="label" color="muted">
        {`${openBreak ? 'On break' : 'On duty'} since ${formatTime(startedAt, timeZone)}`}
      </Text>
      <View className="flex-row items-center gap-3">
        <ElapsedTime startedAt={startedAt} />
        <View className="flex-1 items-end gap-0.5">
          <PlateBadge plate={plate} />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${make} ${model}`}
          </Text>
        </View>
      </View>
      <LocationSharingStatus />
    </View>
  );
}

/** A separate component, so that a clock tick re-renders only this text. */
function ElapsedTime({ startedAt }: { startedAt: string }): ReactElement {
  const elapsedTime = useClockValue((nowMs) => formatDuration(nowMs - Date.parse(startedAt)));
  return <Text variant={useIsShortScreen() ? 'figureSmall' : 'figure'}>{elapsedTime}</Text>;
}

function LocationSharingStatus(): ReactElement {
  const sharing = useLocationSharing();
  const isOn = sharing === 'on';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={isOn ? 'navigate' : 'warning'} size={14} color={isOn ? 'success' : 'warning'} />
      <Text variant="caption" color={isOn ? 'muted' : 'warning'} className="flex-1">
        {SHARING_LABELS[sharing]}
      </Text>
    </View>
  );
}
