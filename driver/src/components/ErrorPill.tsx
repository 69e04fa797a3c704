import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

/** The centered inline error of keypad screens. */
export function ErrorPill({ message }: { message: string }): ReactElement {
  return (
    <LiveRegion
      accessible
      role="alert"
      announcement={message}
      className="max-w-full flex-row items-center gap-1.5 self-center rounded-control bg-error-tint px-3 py-[7px]"
    >
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="noticeStrong" color="error" className="shrink">
        {message}
      </Text>
    </LiveRegion>
  );
}
