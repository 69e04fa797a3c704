import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../constants/tokens';
import { useColors } from '../context/ThemeContext';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
  label?: string;
}

export function Spinner({ size = 20, color = 'accent', label = 'Loading' }: SpinnerProps): ReactElement {
  const colors = useColors();
  return <ActivityIndicator aria-label={label} size={size} color={colors[color]} />;
}
