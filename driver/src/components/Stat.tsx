import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../constants/tokens';
import { Text } from './Text';

interface StatProps {
  value: string;
  label: string;
  variant?: 'heading' | 'subtitle';
  color?: ColorName;
}

/** One column in a `flex-row` of figures. */
export function Stat({ value, label, variant = 'heading', color = 'text' }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow items-center">
      <Text variant={variant} color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
