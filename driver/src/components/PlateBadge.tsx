import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeScope } from '../context/ThemeContext';
import { Text } from './Text';

/** A number plate: dark text on white in both color schemes. */
export function PlateBadge({ plate }: { plate: string }): ReactElement {
  return (
    <ThemeScope scheme="light" className="max-w-36">
      <View className="rounded-lg border border-text bg-surface px-2 py-0.5">
        <Text variant="captionStrong" numberOfLines={1} className="tracking-[0.6px]">
          {plate}
        </Text>
      </View>
    </ThemeScope>
  );
}
