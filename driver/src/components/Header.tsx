import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { SpeakerSlot } from './SpeakerSlot';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View className="mb-1 min-h-header flex-row items-center gap-3 px-gutter">
      <SpeakerSlot>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </SpeakerSlot>
      {trailing}
    </View>
  );
}

/** A back button, a centered title and an optional IconButton. */
export function StackHeader({ title, trailing }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-header flex-row items-center gap-3 px-gutter">
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <SpeakerSlot>
        <Text role="heading" variant="header" numberOfLines={1} className="text-center">
          {title}
        </Text>
      </SpeakerSlot>
      <View className="min-w-target">{trailing}</View>
    </View>
  );
}
