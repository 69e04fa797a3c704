import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type DoubleTapGuardProps, useDoubleTapGuard } from './useDoubleTapGuard';

interface ButtonAppearance {
  backgroundClass: string;
  color: ColorName;
}

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  secondary: { backgroundClass: 'bg-secondary', color: 'onSecondary' },
  tonal: { backgroundClass: 'bg-raised', color: 'text' },
  outlined: { backgroundClass: 'border border-border bg-surface', color: 'text' },
  danger: { backgroundClass: 'bg-error-tint', color: 'error' },
  plain: { backgroundClass: 'bg-transparent', color: 'text' },
} as const satisfies Record<string, ButtonAppearance>;

const DISABLED_APPEARANCE: ButtonAppearance = { backgroundClass: 'bg-disabled', color: 'muted' };

export interface ButtonProps extends DoubleTapGuardProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill of the minimum touch height, for use inside cards and over photos. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Unless the screen already shows the reason, put a DisabledReason above the button. */
  isDisabled?: boolean;
  /** Layout classes for the outer view, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  hasDoubleTapGuard,
  className,
}: ButtonProps): ReactElement {
  const isGuarded = useDoubleTapGuard(hasDoubleTapGuard);
  const { backgroundClass, color } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];

  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading || isGuarded}
        onPress={() => onPress()}
        className={clsx(
          'flex-row items-center justify-center gap-2 py-1 active:opacity-70',
          isCompact ? 'min-h-target rounded-full px-5' : 'min-h-control rounded-control px-3',
          backgroundClass,
        )}
      >
        {isLoading && <Spinner color={color} />}
        {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
        <Text variant={isCompact ? 'bodyStrong' : 'button'} color={color} className="shrink text-center">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
