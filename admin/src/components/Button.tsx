import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';

const VARIANT_CLASSES = {
  primary: 'border-primary bg-primary font-extrabold text-onPrimary hover:brightness-95',
  outline: 'border-border bg-surface font-bold text-text hover:bg-raised',
  subtle: 'border-raised bg-raised font-bold text-muted hover:text-text',
  ghost: 'border-transparent font-bold text-muted hover:bg-raised hover:text-text',
  danger: 'border-error bg-error font-extrabold text-surface hover:brightness-110',
  dangerOutline: 'border-border bg-surface font-bold text-error hover:bg-errorTint',
};

const SIZE_CLASSES = {
  small: 'h-8 gap-1.5 rounded-full px-3 text-xs pointer-coarse:h-11 [&>svg]:size-3.5',
  medium: 'h-11 gap-2 rounded-tile px-4 text-sm [&>svg]:size-4',
  large: 'h-13 gap-2 rounded-control px-5 text-base [&>svg]:size-5',
  icon: 'size-11 rounded-tile [&>svg]:size-4.5',
};

interface Appearance {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  className?: string;
}

function getClasses({ variant = 'outline', size = 'medium', className }: Appearance): string {
  return clsx(
    'relative inline-flex shrink-0 items-center justify-center border whitespace-nowrap select-none active:scale-97 disabled:opacity-45 motion-safe:transition',
    VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
    className,
  );
}

type ButtonProps = Appearance & ComponentProps<'button'> & { isBusy?: boolean };

/** A busy button ignores clicks without being `disabled`, which would drop the keyboard focus. */
export function Button({
  variant,
  size,
  className,
  icon: Icon,
  isBusy,
  onClick,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-disabled={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={getClasses({ variant, size, className })}
      {...props}
    >
      {isBusy ? <LoaderCircle className="motion-safe:animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...props }: ButtonProps & { label: string }): ReactElement {
  return <Button variant="ghost" size="icon" aria-label={label} title={label} {...props} />;
}

export function LinkButton({
  variant,
  size,
  className,
  icon: Icon,
  children,
  ...props
}: Appearance & LinkProps): ReactElement {
  return (
    <Link className={getClasses({ variant, size, className })} {...props}>
      {Icon && <Icon />}
      {children}
    </Link>
  );
}
