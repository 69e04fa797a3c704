import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAdapters } from '../context/ServicesContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  /** The digits entered so far. */
  value: string;
  maxLength: number;
  onChange(value: string): void;
  isDisabled?: boolean;
}

/** An on-screen number pad, 210 high on short screens and 256 otherwise. Holding Delete clears `value`. */
export function Keypad({ value, maxLength, onChange, isDisabled = false }: KeypadProps): ReactElement {
  const { haptics } = useAdapters();
  const isShortScreen = useIsShortScreen();
  const keyClass = clsx(
    'flex-1 items-center justify-center rounded-control active:bg-border',
    isShortScreen ? 'h-target' : 'h-control',
  );

  function changeValue(nextValue: string): void {
    if (nextValue === value || nextValue.length > maxLength) return;
    haptics.play('selection');
    onChange(nextValue);
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Pressable
        key={digit}
        role="button"
        disabled={isDisabled}
        onPress={() => changeValue(value + digit)}
        className={clsx(keyClass, 'bg-surface')}
      >
        <Text variant="subtitle">{digit}</Text>
      </Pressable>
    );
  }

  return (
    <View className={isShortScreen ? 'gap-1.5' : 'gap-2'}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-2">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <View className="flex-1" />
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label="Delete"
          disabled={isDisabled}
          onPress={() => changeValue(value.slice(0, -1))}
          onLongPress={() => changeValue('')}
          className={keyClass}
        >
          <Icon name="backspace-outline" size={28} />
        </Pressable>
      </View>
    </View>
  );
}
