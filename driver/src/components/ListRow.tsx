import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ListRowProps {
  /** Usually an IconTile or an Avatar. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ListRow({ leading, title, subtitle, trailing }: ListRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
