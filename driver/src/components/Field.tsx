import { clsx } from 'clsx';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { useScrollToView } from './useScrollToView';

export interface FieldProps {
  label: string;
  /** Displayed at the end of the label row, such as a StatusChip. */
  labelAccessory?: ReactNode;
  error?: string;
  /** Each new value scrolls the field into view. */
  scrollRequestId?: number;
}

/** The label above and the inline error below any input. */
export function Field({
  label,
  labelAccessory,
  error,
  scrollRequestId,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const containerRef = useRef<View>(null);
  const scrollToView = useEffectEvent(useScrollToView());
  useEffect(() => {
    if (scrollRequestId !== undefined) scrollToView(containerRef);
  }, [scrollRequestId]);

  return (
    <View ref={containerRef} className="gap-1.5">
      <View className="min-h-[26px] flex-row items-center justify-between gap-3">
        <Text variant="label" color="muted">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  return (
    <LiveRegion accessible role="alert" announcement={message} className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="captionStrong" color="error" className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}

/** Returns the classes of an input's bordered box, for TextField and for buttons that open a picker. */
export function getInputBoxClass({ hasError = false, isFocused = false }): string {
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  return clsx(
    'min-h-control flex-row items-center gap-2.5 rounded-control border-2 bg-surface px-4',
    hasError ? 'border-error' : validBorderClass,
  );
}
