import { formatNumber } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

export function AmountFigure({ amount, currency }: { amount: string; currency: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="heading" color="muted">
        {currency}
      </Text>
      <Text variant="figure">{formatNumber(amount)}</Text>
    </View>
  );
}
