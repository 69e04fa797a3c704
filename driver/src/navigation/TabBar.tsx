import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { BRAND_COLORS, TYPOGRAPHY } from '../constants/tokens';
import { ThemeScope } from '../context/ThemeContext';
import type { TabParamList } from './types';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Home: { label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  Trips: { label: 'Trips', icon: 'car-outline', selectedIcon: 'car' },
  Talk: { label: 'Talk', icon: 'mic-outline', selectedIcon: 'mic' },
  Expenses: { label: 'Bills', icon: 'receipt-outline', selectedIcon: 'receipt' },
  Profile: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
};

// These tabs end in a Panel that merges with the bar. The others need a border in the dark scheme.
const PANEL_TAB_NAMES = ['Home', 'Talk'];

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    left: 17,
    backgroundColor: BRAND_COLORS.gold,
    color: BRAND_COLORS.navy,
    fontFamily: TYPOGRAPHY.chip.fontFamily,
    fontSize: TYPOGRAPHY.chip.fontSize,
  },
});

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const hasPanel = PANEL_TAB_NAMES.some((name) => name === state.routeNames[state.index]);
  return (
    <ThemeScope scheme="dark">
      <View
        role="tablist"
        className={clsx(
          'flex-row border-t bg-background px-2',
          hasPanel ? 'border-background' : 'border-raised',
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            badge={descriptors[route.key]?.options.tabBarBadge}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </ThemeScope>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badge: number | string | undefined;
  onPress(): void;
}

function TabButton({ name, isSelected, badge, onPress }: TabButtonProps): ReactElement {
  const { label, icon, selectedIcon } = TABS[name];
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={badge ? `${label}, ${badge} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-control flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-70"
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        {badge ? (
          <Badge size={18} allowFontScaling={false} style={styles.badge}>
            {badge}
          </Badge>
        ) : null}
      </View>
      <Text variant="chip" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
