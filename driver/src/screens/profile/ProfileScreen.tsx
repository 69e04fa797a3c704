import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { SkeletonRow } from '../../components/Skeleton';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { useDriver, useProfile } from '../../hooks/useProfile';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { MonthlyStatsCard } from './MonthlyStatsCard';
import { ProfileSections } from './ProfileSections';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const driver = useDriver();
  const profile = useProfile();
  const refreshAll = useRefreshAll();

  return (
    <Screen hasCircle>
      <ScreenBody onRefresh={refreshAll}>
        <View className="flex-row items-center gap-3.5 py-2">
          <Avatar name={driver.fullName} size="large" />
          <View className="flex-1">
            <Text role="heading" variant="subtitle" numberOfLines={2}>
              {driver.fullName}
            </Text>
            <Text color="muted">{`${driver.role} · ${driver.staffId}`}</Text>
          </View>
        </View>
        <SyncBanner resource={profile} />
        <MonthlyStatsCard />
        <ResourceView
          resource={profile}
          errorTitle="Could not load your details"
          skeleton={
            <ListCard>
              <SkeletonRow />
              <SkeletonRow />
              <SkeletonRow />
            </ListCard>
          }
        >
          {(data) => <ProfileSections profile={data} />}
        </ResourceView>
        <SignOutButton />
      </ScreenBody>
    </Screen>
  );
}
