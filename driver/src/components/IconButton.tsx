import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { type DoubleTapGuardProps, useDoubleTapGuard } from './useDoubleTapGuard';

const VARIANTS = {
  outlined: { backgroundClass: 'border border-border bg-surface', color: 'text' },
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  tonal: { backgroundClass: 'bg-raised', color: 'text' },
  plain: { backgroundClass: 'bg-transparent', color: 'text' },
} as const;

interface IconButtonProps extends DoubleTapGuardProps {
  icon: IconName;
  /** Read by screen readers only. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
  hasDoubleTapGuard,
}: IconButtonProps): ReactElement {
  const isGuarded = useDoubleTapGuard(hasDoubleTapGuard);
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || isGuarded}
      onPress={() => onPress()}
      className={clsx(
        'size-target items-center justify-center rounded-full active:opacity-70',
        backgroundClass,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
