import type { Page, VoiceClip } from '@amberlane/contracts';
import type { PlaybackState, PushToTalkState } from '@amberlane/contracts/talk';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { rootClient } from '../services/apiClient';
import { playbackQueue, pushToTalk, type TalkState, talkStore } from '../services/talk';

/** The channel's history, newest first. */
export function useVoiceClips(): UseQueryResult<VoiceClip[]> {
  return useQuery({
    queryKey: ['clips'],
    queryFn: async () => (await rootClient.get<Page<VoiceClip>>('/clips')).data.items,
  });
}

export function useTalkState(): TalkState {
  return useStore(talkStore);
}

export function usePlaybackState(): PlaybackState {
  return useStore(playbackQueue.store);
}

export function usePushToTalkState(): PushToTalkState {
  return useStore(pushToTalk.store);
}
