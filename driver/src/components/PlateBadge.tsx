import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeScope } from '../context/ThemeContext';
import { Text } from './Text';

/** A number plate: dark text on white in both color schemes. */
export function PlateBadge({ plate }: { plate: string }): ReactElement {
  return (
    <ThemeScope scheme="light" className="max-w-full">
      <View className="rounded-lg border border-text bg-surface px-2 py-0.5">
        <Text variant="captionStrong" className="text-center tracking-[0.6px]">
          {plate}
        </Text>
      </View>
    </ThemeScope>
  );
}
