import type { ReactElement } from 'react';
import { ListCard } from '../../components/Card';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { SkeletonRow } from '../../components/Skeleton';
import { SyncBanner } from '../../components/SyncBanner';
import { useProfile } from '../../hooks/useProfile';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { MonthlyStatsCard } from './MonthlyStatsCard';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSections } from './ProfileSections';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const profile = useProfile();
  const refreshAll = useRefreshAll();

  return (
    <Screen hasCircle>
      <ProfileHeader />
      <ScreenBody onRefresh={refreshAll}>
        <Notices />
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
