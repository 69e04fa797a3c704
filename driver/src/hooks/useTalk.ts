import { type ChannelMember, getFirstName, type VoiceClip } from '@amberlane/contracts';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../context/ServicesContext';
import type { SendStatus, UnsentClip } from '../services/talk/clipSender';
import { type Resource, toResource } from './resource';
import { useDriver } from './useProfile';
import { useIsOffline } from './useSyncStatus';

export function useIsChannelConnected(): boolean {
  const isSocketConnected = useStore(useAccount().realtime.store, (state) => state.isConnected);
  // The socket notices a lost signal only at its ping timeout.
  return !useIsOffline() && isSocketConnected;
}

export function useChannelMembers(): ChannelMember[] {
  return useStore(useAccount().talk.members);
}

/** Call it only while the driver is on duty. */
export function useVoiceClips(): Resource<VoiceClip[]> {
  const query = useQuery(useAccount().talk.history.queryOptions);
  return toResource(query, query.data);
}

export function usePlayingClip(): { clip: VoiceClip | null; skipClip(): void } {
  const { store, skipClip } = useAccount().talk.playbackQueue;
  return { clip: useStore(store, (state) => state.clip), skipClip };
}

export interface ClipPlayback {
  /** Null unless this clip is playing. */
  positionMs: number | null;
  hasFailed: boolean;
  /** True for another member's clip that was sent during this duty and has not been played. */
  isUnplayed: boolean;
  togglePlayback(): void;
}

export function useClipPlayback(clip: VoiceClip): ClipPlayback {
  const { driverId, duty, talk } = useAccount();
  const { store, playClipNow, skipClip } = talk.playbackQueue;
  const positionMs = useStore(store, (state) => (state.clip?.id === clip.id ? state.positionMs : null));
  const isPlayed = useStore(talk.history.playedClipIds, (clipIds) => clipIds.includes(clip.id));
  const dutyStartedAt = useStore(duty.store, ({ session }) => session?.startedAt);
  const isFromThisDuty = dutyStartedAt !== undefined && Date.parse(clip.sentAt) >= Date.parse(dutyStartedAt);

  return {
    positionMs,
    hasFailed: useStore(store, (state) => state.failedClipIds.includes(clip.id)),
    isUnplayed: clip.senderId !== driverId && isFromThisDuty && !isPlayed && positionMs === null,
    togglePlayback: () => (positionMs === null ? playClipNow(clip) : skipClip()),
  };
}

export function useUnsentClips(): UnsentClip[] {
  return useStore(useAccount().talk.sender.unsentClips);
}

export interface ClipSending {
  status: SendStatus | undefined;
  retrySend(): Promise<void>;
  discardClip(): Promise<void>;
}

export function useClipSending(clip: UnsentClip): ClipSending {
  const { sender } = useAccount().talk;
  return {
    status: useStore(sender.statusByClipId, (statuses) => statuses[clip.id]),
    retrySend: () => sender.sendClip(clip),
    discardClip: () => sender.removeClip(clip.id),
  };
}

export function useSpeakerName(clip: VoiceClip): string {
  if (clip.senderId === useDriver().id) return 'You';
  return clip.senderRole === 'dispatcher' ? 'Office' : getFirstName(clip.senderName);
}
