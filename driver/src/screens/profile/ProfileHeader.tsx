import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { SpeakerSlot } from '../../components/SpeakerSlot';
import { Text } from '../../components/Text';
import { useDriver } from '../../hooks/useProfile';

/** Truncates long values, which the sections below repeat in full. */
export function ProfileHeader(): ReactElement {
  const { fullName, role, staffId } = useDriver();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-4 pt-2">
      <Avatar name={fullName} />
      <SpeakerSlot>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {fullName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>{`${role} · ${staffId}`}</Text>
      </SpeakerSlot>
    </View>
  );
}
