import type { ChannelMember } from '@amberlane/contracts';
import {
  createPlaybackQueue,
  createPushToTalk,
  type PlaybackQueue,
  type PushToTalk,
} from '@amberlane/contracts/talk';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../adapters/types';
import type { CoreServices } from '../account';
import type { ServiceLifecycle } from '../accountContext';
import type { ReadonlyStore } from '../persistedStore';
import { type ClipHistory, createClipHistory } from './clipHistory';
import { type ClipSender, createClipSender } from './clipSender';

export interface TalkService extends ServiceLifecycle {
  members: ReadonlyStore<ChannelMember[]>;
  history: ClipHistory;
  playbackQueue: PlaybackQueue;
  pushToTalk: PushToTalk;
  sender: ClipSender;
}

export function createTalkService(core: CoreServices): TalkService {
  const { driverId, api, duty, realtime } = core;
  const { appLifecycle, audioPlayer, audioRecorder, haptics } = core.adapters;

  const members = createStore<ChannelMember[]>(() => []);
  const history = createClipHistory(core);
  const sender = createClipSender(core, history.addClip);
  const playbackQueue = createPlaybackQueue({
    audioPlayer,
    getMediaSource: api.getMediaSource,
    onPlayed: history.markPlayed,
  });
  const pushToTalk = createPushToTalk({ audioRecorder, haptics, playbackQueue, onRecorded: sender.addClip });
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  function stopAudio(): void {
    pushToTalk.cancelPress();
    playbackQueue.clear();
  }

  realtime.socket.on('presence', (presence) => members.setState(presence.members, true));
  realtime.socket.on('clip:new', (clip) => {
    // The server still sends clips while an End duty waits in the outbox.
    if (duty.store.getState().session === null) return;
    history.addClip(clip);
    if (clip.senderId !== driverId) playbackQueue.enqueueClip(clip);
  });
  duty.store.subscribe(({ session }) => {
    if (!session) stopAudio();
  });

  return {
    members,
    history,
    playbackQueue,
    pushToTalk,
    sender,
    async restore() {
      await Promise.all([history.restore(), sender.restore()]);
    },
    start() {
      unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => {
        if (!isActive) pushToTalk.cancelPress();
      });
    },
    stop() {
      unsubscribeFromLifecycle?.();
      stopAudio();
      members.setState([], true);
    },
  };
}
