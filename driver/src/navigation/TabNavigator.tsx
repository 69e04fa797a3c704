import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { useUnreadExpenseCount } from '../hooks/useExpenses';
import { useNotices } from '../hooks/useNotices';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TalkScreen } from '../screens/talk/TalkScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { TabBar } from './TabBar';
import type { RootScreenProps, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactElement {
  const { notifier } = useAdapters();
  const noticeCount = useNotices().length;
  const unreadExpenseCount = useUnreadExpenseCount();

  // This navigator stays mounted under every other signed-in screen.
  useEffect(
    () => notifier.subscribeToTripPresses((tripId) => navigation.navigate('TripDetail', { tripId })),
    [navigation, notifier],
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ tabBarBadge: noticeCount }} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Talk" component={TalkScreen} />
      <Tab.Screen name="Expenses" component={ExpensesScreen} options={{ tabBarBadge: unreadExpenseCount }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
