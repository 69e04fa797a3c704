import {
  type ChannelMember,
  DUTY_STATE_LABELS,
  DUTY_STATES,
  type DutyState,
  getFirstName,
  OFFICE_MEMBER_ID,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { type Tone, TONES } from '../../constants/tokens';
import { useDriver } from '../../hooks/useProfile';
import { useChannelMembers, useIsChannelConnected } from '../../hooks/useTalk';

const STATE_TONES: Record<DutyState, Tone> = { online: 'success', break: 'warning', off_duty: 'neutral' };

/** The office comes first, then the signed-in driver, then the others by duty state. */
function getSortRank(member: ChannelMember, driverId: string): number {
  if (member.id === OFFICE_MEMBER_ID) return -2;
  return member.id === driverId ? -1 : DUTY_STATES.indexOf(member.state);
}

/** Hidden while disconnected, because the states would be out of date. */
export function MemberList(): ReactElement | null {
  const members = useChannelMembers();
  const driverId = useDriver().id;
  if (!useIsChannelConnected()) return null;

  return (
    <View className="-mx-gutter">
      <FlatList
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-3"
        data={[...members].sort(
          (first, second) => getSortRank(first, driverId) - getSortRank(second, driverId),
        )}
        renderItem={({ item }) => <Member member={item} isSelf={item.id === driverId} />}
      />
    </View>
  );
}

function Member({ member, isSelf }: { member: ChannelMember; isSelf: boolean }): ReactElement {
  const isOffice = member.id === OFFICE_MEMBER_ID;
  const isOfficeAway = isOffice && member.state === 'off_duty';
  const stateLabel = isOfficeAway ? 'Away' : DUTY_STATE_LABELS[member.state];
  const tone = STATE_TONES[member.state];

  return (
    <View
      accessible
      role="group"
      aria-label={`${member.name}, ${stateLabel}`}
      className="min-w-[68px] max-w-24 items-center px-1"
    >
      <Avatar
        name={member.name}
        icon={isOffice ? 'headset' : undefined}
        tone={isOffice && !isOfficeAway ? 'primary' : tone}
      />
      <Text variant="captionStrong" numberOfLines={1} className="mt-1.5">
        {isSelf ? 'You' : getFirstName(member.name)}
      </Text>
      <Text variant="chip" color={TONES[tone].foreground} numberOfLines={1}>
        {stateLabel}
      </Text>
    </View>
  );
}
