import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useDutySession } from '../../hooks/useDuty';
import { DutyActions } from './DutyActions';
import { SessionStatus } from './SessionStatus';

export function DutyPanel(): ReactElement {
  return (
    <Panel className={useIsShortScreen() ? 'gap-2' : 'gap-3.5'}>
      <DutyPanelContent />
    </Panel>
  );
}

function DutyPanelContent(): ReactElement {
  const navigation = useNavigation();
  const { data: session, error, refetch } = useDutySession();

  if (session) {
    return (
      <>
        <SessionStatus session={session} />
        <DutyActions />
      </>
    );
  }

  if (session === null) {
    return (
      <>
        <View>
          <Text variant="title">{"You're off duty"}</Text>
          <Text color="muted">Your location is not being shared.</Text>
        </View>
        <Button label="Start duty" icon="power" onPress={() => navigation.navigate('StartDuty')} />
      </>
    );
  }

  if (error) {
    return (
      <>
        <Text variant="heading">Could not check your duty</Text>
        <Button label="Check again" icon="refresh" variant="tonal" onPress={refetch} />
      </>
    );
  }

  return (
    <SkeletonGroup>
      <Skeleton className="h-8 w-1/2 rounded-full" />
      <Skeleton className="h-4 w-2/3 rounded-full" />
      <Skeleton className="h-control rounded-control" />
    </SkeletonGroup>
  );
}
