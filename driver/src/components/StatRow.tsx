import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Stat } from './Stat';

/** Three figures. The minimum column width keeps a changing value from moving its neighbours. */
export function StatRow({ stats }: { stats: ComponentProps<typeof Stat>[] }): ReactElement {
  return (
    <View className="-mx-2 flex-row flex-wrap gap-2">
      {stats.map((stat) => (
        <View key={stat.label} className="min-w-[24%] grow">
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}
