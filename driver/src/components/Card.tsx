import { clsx } from 'clsx';
import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

// The highlighted border is 1 px wider, so its padding is 1 px smaller and content stays aligned.
const VARIANT_CLASSES = {
  default: 'rounded-card border border-border bg-surface p-4',
  highlighted: 'rounded-card border-2 border-primary bg-surface p-[15px]',
  dense: 'rounded-card border border-border bg-surface py-3.5 pl-3.5 pr-1.5',
  muted: 'rounded-card border border-border p-4',
} as const;

export type CardVariant = keyof typeof VARIANT_CLASSES;

interface CardProps extends PropsWithChildren {
  variant?: CardVariant;
  /** Makes the whole card a button. */
  onPress?(): void;
  /** The button's accessible name. It defaults to the card's text. */
  label?: string;
  /** Layout classes. The card sets its own padding, border and background. */
  className?: string;
}

export function Card({ variant = 'default', onPress, label, className, children }: CardProps): ReactElement {
  const cardClass = clsx(VARIANT_CLASSES[variant], className);
  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(cardClass, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="gap-3">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
