import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  /** `tab` switches between views; `radio` is a form input. */
  role: 'tab' | 'radio';
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  role,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-full border border-border bg-surface p-[3px]"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={segment.value}
            role={role}
            aria-label={segment.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(segment.value)}
            className={clsx(
              'min-h-target flex-1 flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70',
              isSelected ? 'bg-secondary' : 'bg-surface',
            )}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <Text variant="noticeStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
