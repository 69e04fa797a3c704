import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Explains an unavailable action, directly above a button or a row of buttons. */
export function DisabledReason({ reason }: { reason: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="information-circle" size={16} color="muted" />
      <Text variant="captionStrong" color="muted" className="shrink">
        {reason}
      </Text>
    </View>
  );
}
