import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { SkeletonCards } from '../../components/SkeletonCards';
import { StatusChip } from '../../components/StatusChip';
import { useDutySession } from '../../hooks/useDuty';
import { useIsChannelConnected } from '../../hooks/useTalk';
import type { TabScreenProps } from '../../navigation/types';
import { ClipList } from './ClipList';
import { TalkPanel } from './TalkPanel';

export function TalkScreen({ navigation }: TabScreenProps<'Talk'>): ReactElement {
  const dutySession = useDutySession();

  if (dutySession.data) {
    return (
      <Screen>
        <TabHeader title="Talk" trailing={<ConnectionChip />} />
        <ClipList />
        <TalkPanel />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Talk" />
      <ScreenBody>
        <Notices />
        <ResourceView
          resource={dutySession}
          skeleton={<SkeletonCards count={3} />}
          errorTitle="Could not load Talk"
        >
          {() => (
            <EmptyState
              icon="mic"
              title="Talk opens on duty"
              message="Start duty to hear and talk to the office and the other drivers."
            >
              <Button label="Start duty" icon="power" onPress={() => navigation.navigate('StartDuty')} />
              <CallOfficeButton variant="outlined" />
            </EmptyState>
          )}
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}

function ConnectionChip(): ReactElement {
  if (useIsChannelConnected()) return <StatusChip tone="success" icon="radio" label="Connected" />;
  return <StatusChip tone="warning" icon="sync" label="Connecting…" />;
}
