import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A read-only label and value, for use in a ListCard. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-4">
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
