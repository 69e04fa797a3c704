import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { type Tone, TONES } from '../constants/tokens';
import { useColors } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { ToneView } from './ToneView';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  /** Bold text. `message` follows it on the same line when both fit. */
  title?: string;
  message?: string;
  /** Text on a line of its own. */
  detail?: string | null;
  /** A text button at the end of the banner. Keep its label to one or two words. */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Makes the whole banner a button with a chevron. Do not combine it with `action` or `onDismiss`. */
  onPress?(): void;
}

export function Banner({
  tone,
  icon = 'alert-circle',
  title,
  message,
  detail,
  action,
  onDismiss,
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  const color = TONES[tone].foreground;

  const isProblem = tone === 'error' || tone === 'warning';
  const content = (
    <ToneView tone={tone} className="min-h-target flex-row items-center rounded-control">
      <View className="flex-1 flex-row gap-2.5 py-3 pl-4 pr-3">
        <Icon name={icon} color={color} />
        <LiveRegion
          announcement={isProblem ? title : undefined}
          className="flex-1 flex-row flex-wrap gap-x-2"
        >
          {title ? (
            <Text variant="noticeStrong" color={color} className="shrink">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="notice" color={color} className="shrink">
              {message}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="notice" color={color} className="w-full">
              {detail}
            </Text>
          ) : null}
        </LiveRegion>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-target justify-center pr-2 active:opacity-70"
        >
          <View className="rounded-full px-3.5 py-2" style={{ backgroundColor: colors[color] }}>
            <Text variant="captionStrong" color={TONES[tone].background}>
              {action.label}
            </Text>
          </View>
        </Pressable>
      )}
      {onDismiss && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onDismiss()}
          className="size-target items-center justify-center self-start active:opacity-70"
        >
          <Icon name="close" color={color} />
        </Pressable>
      )}
      {onPress && (
        <View className="pr-4">
          <Icon name="chevron-forward" size={18} color={color} />
        </View>
      )}
    </ToneView>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      {content}
    </Pressable>
  );
}
