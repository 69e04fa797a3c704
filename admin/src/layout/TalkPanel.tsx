import { DUTY_STATE_LABELS, getFirstName } from '@amberlane/contracts';
import { History, X } from 'lucide-react';
import { type ReactElement, useEffect, useId } from 'react';
import { IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { QueryView } from '../components/QueryView';
import { useAccount } from '../hooks/useAccount';
import { usePlaybackState, useTalkState, useVoiceClips } from '../hooks/useTalk';
import { joinChannel } from '../services/talk';
import { ClipRow } from './ClipRow';
import { TalkButton } from './TalkButton';
import { TalkNotices } from './TalkNotices';

function TalkHistory({ id }: { id: string }): ReactElement {
  const { onDutyDrivers } = useTalkState();
  const query = useVoiceClips();

  return (
    <div
      id={id}
      popover="auto"
      className="inset-auto bottom-20 left-3 w-88 max-w-[calc(100vw-1.5rem)] rounded-card bg-transparent text-text shadow-2xl lg:bottom-4 lg:left-62"
    >
      <Card
        title="Talk history"
        className="max-h-[min(36rem,75dvh)]"
        actions={<IconButton label="Close" icon={X} className="-m-2" popoverTarget={id} />}
      >
        <div className="flex flex-wrap gap-1.5 text-muted">
          {onDutyDrivers.length === 0 && 'No driver is on duty to hear you.'}
          {onDutyDrivers.map((member) => (
            <Chip key={member.id} tone={member.state === 'break' ? 'warning' : 'success'}>
              {getFirstName(member.name)} · {DUTY_STATE_LABELS[member.state]}
            </Chip>
          ))}
        </div>
        <QueryView query={query}>
          {(clips) => (
            <div className="-m-2 overflow-y-auto">
              {clips.length === 0 && (
                <p className="p-2 text-muted">No clips yet. Hold the gold button and speak.</p>
              )}
              {clips.map((clip) => (
                <ClipRow key={clip.id} clip={clip} />
              ))}
            </div>
          )}
        </QueryView>
      </Card>
    </div>
  );
}

export function TalkPanel(): ReactElement {
  const dispatcherId = useAccount().dispatcher.id;
  const { isConnected, onDutyDrivers } = useTalkState();
  const latestClip = useVoiceClips().data?.[0];
  const clip = usePlaybackState().clip ?? latestClip;
  const historyId = useId();

  useEffect(() => joinChannel(dispatcherId), [dispatcherId]);

  return (
    <aside aria-label="Talk" className="bg-sidebar text-text scheme-dark lg:p-4 lg:pt-3">
      <div className="grid grid-cols-2 items-center gap-x-2 gap-y-1.5 p-2.5 lg:grid-cols-1 lg:card lg:pt-1">
        <div className="flex items-center justify-between pl-2 lg:-mr-1 lg:-mb-2">
          <h2 className="overline-label">
            Talk · {isConnected ? `${onDutyDrivers.length} on duty` : 'offline'}
          </h2>
          <IconButton label="Talk history" icon={History} popoverTarget={historyId} />
        </div>
        <TalkHistory id={historyId} />
        {clip && (
          <div className="max-lg:hidden">
            <ClipRow clip={clip} />
          </div>
        )}
        <TalkNotices />
        <TalkButton isConnected={isConnected} />
      </div>
    </aside>
  );
}
