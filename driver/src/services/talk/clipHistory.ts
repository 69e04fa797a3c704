import { CLIP_HISTORY_SIZE, type VoiceClip, voiceClipPageSchema } from '@amberlane/contracts';
import type { QueryObserverOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { AccountContext } from '../accountContext';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from '../persistedStore';

const CLIPS_KEY = ['clips'];

export interface ClipHistory {
  /** The latest clips, newest first. The server answers only while the driver is on duty. */
  queryOptions: QueryObserverOptions<VoiceClip[]>;
  playedClipIds: ReadonlyStore<string[]>;
  restore(): Promise<void>;
  addClip(clip: VoiceClip): void;
  markPlayed(clipId: string): void;
}

export function createClipHistory({ driverId, adapters, api, queryCache }: AccountContext): ClipHistory {
  const { client } = queryCache;
  const playedClipIds = createPersistedStore(
    adapters.keyValueStore,
    getStorageKey(driverId, 'played-clips'),
    z.array(z.string()),
    [],
  );

  return {
    queryOptions: {
      queryKey: CLIPS_KEY,
      queryFn: async ({ signal }) => (await api.get('/clips', voiceClipPageSchema, { signal })).items,
      // Clips from before a duty arrive by no event, however recent the previous read is.
      staleTime: 0,
    },
    playedClipIds,
    restore: playedClipIds.restore,
    addClip(clip) {
      client.setQueryData<VoiceClip[]>(CLIPS_KEY, (clips = []) =>
        clips.some(({ id }) => id === clip.id) ? clips : [clip, ...clips].slice(0, CLIP_HISTORY_SIZE),
      );
      // The response of a read that started before this clip would remove it again.
      if (client.isFetching({ queryKey: CLIPS_KEY })) void queryCache.refresh(CLIPS_KEY);
    },
    markPlayed(clipId) {
      playedClipIds
        // Clips can be replayed in any order, so more ids are kept than the history holds.
        .update((clipIds) => [...new Set([clipId, ...clipIds])].slice(0, 2 * CLIP_HISTORY_SIZE))
        // After a failed write the clip keeps its unplayed mark.
        .catch(() => undefined);
    },
  };
}
