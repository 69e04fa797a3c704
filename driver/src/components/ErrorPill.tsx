import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** The centered inline error of keypad screens. */
export function ErrorPill({ message }: { message: string }): ReactElement {
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className="max-w-full flex-row items-center gap-1.5 self-center rounded-control bg-error-tint px-3 py-[7px]"
    >
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="noticeStrong" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
