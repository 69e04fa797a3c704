import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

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

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill of the minimum touch height, for use inside cards and over photos. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Use it only when the screen already shows the reason; otherwise pass `disabledReason`. */
  isDisabled?: boolean;
  /** Disables the button and is displayed above it. */
  disabledReason?: string | null;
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
  disabledReason,
  className,
}: ButtonProps): ReactElement {
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { backgroundClass, color } = isUnavailable ? DISABLED_APPEARANCE : VARIANTS[variant];

  return (
    <View className={clsx('gap-2', className)}>
      {disabledReason ? <DisabledReason reason={disabledReason} /> : null}
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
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

/** Explains a disabled action. Use it directly above a row of buttons that share one reason. */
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
