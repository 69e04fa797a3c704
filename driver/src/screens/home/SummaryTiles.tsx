import type { Trip } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/tokens';
import { useUnreadExpenseCount } from '../../hooks/useExpenses';

export function SummaryTiles({ todayTrips }: { todayTrips: Trip[] }): ReactElement {
  const navigation = useNavigation();
  const unreadExpenseCount = useUnreadExpenseCount();
  const tripCount = todayTrips.filter(({ status }) => status !== 'cancelled').length;
  const completedTripCount = todayTrips.filter(({ status }) => status === 'completed').length;

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon="car"
        tone="info"
        value={tripCount === 0 ? '0' : `${completedTripCount} of ${tripCount}`}
        caption={tripCount === 0 ? 'trips today' : 'trips done'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Trips', params: { scope: 'today' } })}
      />
      <Tile
        icon="receipt"
        tone="warning"
        value={String(unreadExpenseCount ?? '–')}
        caption={unreadExpenseCount === 1 ? 'unread bill' : 'unread bills'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Expenses' })}
      />
    </View>
  );
}

export function SummaryTilesSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="h-20 flex-1 rounded-card" />
      <Skeleton className="h-20 flex-1 rounded-card" />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  caption: string;
  onPress(): void;
}

// The width follows the content, so the tiles stack instead of clipping at a large text size.
function Tile({ icon, tone, value, caption, onPress }: TileProps): ReactElement {
  return (
    <Card
      variant="dense"
      label={`${value} ${caption}`}
      onPress={onPress}
      className="min-w-[48%] grow flex-row items-center gap-2.5"
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </Card>
  );
}
