import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Stat } from '../../components/Stat';

/** Three figures in columns of equal width, so that a changing value does not move its neighbours. */
export function StatRow({ stats }: { stats: ComponentProps<typeof Stat>[] }): ReactElement {
  return (
    <View className="flex-row">
      {stats.map((stat) => (
        <View key={stat.label} className="flex-1">
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
