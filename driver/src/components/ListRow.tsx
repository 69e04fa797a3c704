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
      {/* `trailing` wraps below the text when it would leave the text too narrow to read. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-24">
          <Text variant="row">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}
