import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says on mount and on each change. TalkBack reads the view's content instead. */
  announcement: string | undefined;
}

/** A View whose changes a screen reader announces. `aria-live` alone has no effect on iOS. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return <View aria-live="polite" {...viewProps} />;
}
