import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Stat } from '../../components/Stat';

/** Three figures. The minimum column width keeps a changing value from moving its neighbours. */
export function StatRow({ stats }: { stats: ComponentProps<typeof Stat>[] }): ReactElement {
  return (
    <View className="flex-row">
      {stats.map((stat) => (
        <View key={stat.label} className="min-w-[28%] grow">
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
