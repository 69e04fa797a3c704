import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View className="mb-1 min-h-header flex-row items-center justify-between gap-3 px-gutter">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Defaults to the navigator's goBack. */
  onBack?(): void;
}

/** A back button, a centered title and an optional IconButton. */
export function StackHeader({ title, trailing, onBack }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-header flex-row items-center gap-3 px-gutter">
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
      <Text role="heading" variant="header" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-target">{trailing}</View>
    </View>
  );
}
