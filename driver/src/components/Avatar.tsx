import { getInitials } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type Tone, TONES } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneView } from './ToneView';

const SIZES = {
  medium: { sizeClass: 'size-12', textVariant: 'row', iconSize: 22 },
  large: { sizeClass: 'size-16', textVariant: 'subtitle', iconSize: 28 },
} as const;

interface AvatarProps {
  name: string;
  /** Replaces the initials of `name`. */
  icon?: IconName;
  /** `secondary`, which has a gold ring, denotes the signed-in driver. */
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** Hidden from screen readers, so display the name next to it. */
export function Avatar({ name, icon, tone = 'secondary', size = 'medium' }: AvatarProps): ReactElement {
  const { sizeClass, textVariant, iconSize } = SIZES[size];
  const color = TONES[tone].foreground;
  return (
    <ToneView
      aria-hidden
      tone={tone}
      className={clsx(
        'items-center justify-center rounded-full',
        sizeClass,
        tone === 'secondary' && 'border-2 border-primary',
      )}
    >
      {icon ? (
        <Icon name={icon} size={iconSize} color={color} />
      ) : (
        <Text variant={textVariant} color={color} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </ToneView>
  );
}
