import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notices } from '../../components/Notices';
import { ResourceView } from '../../components/ResourceView';
import { SCREEN_CONTENT_CLASS } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SkeletonCards } from '../../components/SkeletonCards';
import { SyncBanner } from '../../components/SyncBanner';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useUnsentClips, useVoiceClips } from '../../hooks/useTalk';
import { ClipRow } from './ClipRow';
import { MemberList } from './MemberList';
import { UnsentClipRow } from './UnsentClipRow';

export function ClipList(): ReactElement {
  const voiceClips = useVoiceClips();
  const unsentClips = useUnsentClips();
  const refreshControl = useRefreshControl(voiceClips.refetch);

  return (
    <FlatList
      data={voiceClips.data}
      renderItem={({ item }) => <ClipRow clip={item} />}
      tabIndex={0}
      contentContainerClassName={SCREEN_CONTENT_CLASS}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3">
          <Notices />
          <SyncBanner resource={voiceClips} />
          <MemberList />
          <SectionHeading title="Recent" />
          {unsentClips.map((clip) => (
            <UnsentClipRow key={clip.id} clip={clip} />
          ))}
        </View>
      }
      ListEmptyComponent={
        <ResourceView
          resource={voiceClips}
          skeleton={<SkeletonCards count={3} />}
          errorTitle="Could not load the clips"
          isCompact
        >
          {() => unsentClips.length === 0 && <EmptyHistory />}
        </ResourceView>
      }
    />
  );
}

function EmptyHistory(): ReactElement {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="chatbubbles" tone="primary" />}
        title="No clips yet"
        subtitle="Hold the button and speak. Everyone on duty hears you."
      />
    </Card>
  );
}
