import {
  type ChannelMember,
  OFFICE_MEMBER_ID,
  type UploadResponse,
  type VoiceClip,
} from '@amberlane/contracts';
import {
  createPlaybackQueue,
  createPushToTalk,
  type PressOutcome,
  type RecordedAudio,
  type Recording,
} from '@amberlane/contracts/talk';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { ApiError, REQUEST_TIMEOUT_MS, rootClient, TRANSFER_TIMEOUT_MS } from './apiClient';
import { getAuthHeaders } from './authStore';
import { captureAudio, createWavRecording } from './captureAudio';
import { playAudio } from './playAudio';
import { queryClient } from './queryClient';
import { disconnectSocket, socket } from './realtime';

export interface UnsentClip extends RecordedAudio {
  id: string;
  status: 'sending' | 'failed';
}

export interface TalkState {
  isConnected: boolean;
  onDutyDrivers: ChannelMember[];
  /** Received clips that have not been played, oldest first. */
  unplayedClips: VoiceClip[];
  unsentClipsById: Record<string, UnsentClip>;
  lastPressOutcome: PressOutcome | null;
  microphoneProblem: 'blocked' | 'unavailable' | null;
}

export const talkStore = createStore<TalkState>(() => ({
  isConnected: false,
  onDutyDrivers: [],
  unplayedClips: [],
  unsentClipsById: {},
  lastPressOutcome: null,
  microphoneProblem: null,
}));

function markPlayed(clipId: string): void {
  talkStore.setState(({ unplayedClips }) => ({
    unplayedClips: unplayedClips.filter(({ id }) => id !== clipId),
  }));
}

function storeUnsentClip(clip: UnsentClip): void {
  talkStore.setState(({ unsentClipsById }) => ({ unsentClipsById: { ...unsentClipsById, [clip.id]: clip } }));
}

export function removeUnsentClip({ id, file }: UnsentClip): void {
  const { [id]: _removedClip, ...unsentClipsById } = talkStore.getState().unsentClipsById;
  talkStore.setState({ unsentClipsById });
  URL.revokeObjectURL(file.uri);
}

async function publishClip({ id, file, durationMs }: UnsentClip): Promise<void> {
  const wavBlob = await (await fetch(file.uri)).blob();
  const { data } = await rootClient.postForm<UploadResponse>(
    '/media',
    { kind: 'voice_clip', file: wavBlob },
    { timeout: TRANSFER_TIMEOUT_MS },
  );
  const result = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('clip:send', { id, audioUrl: data.url, durationMs });
  if ('error' in result) throw new ApiError(result.error);
}

/** A retry reuses the clip's id, so the server stores the clip once. */
export async function sendClip(clip: UnsentClip): Promise<void> {
  storeUnsentClip({ ...clip, status: 'sending' });
  try {
    await publishClip(clip);
    removeUnsentClip(clip);
  } catch {
    storeUnsentClip({ ...clip, status: 'failed' });
  }
}

async function startRecording(maxDurationMs: number): Promise<Recording> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    return createWavRecording(captureAudio(stream, maxDurationMs));
  } catch (error) {
    const isBlocked = error instanceof DOMException && error.name === 'NotAllowedError';
    talkStore.setState({ microphoneProblem: isBlocked ? 'blocked' : 'unavailable' });
    throw error;
  }
}

export const playbackQueue = createPlaybackQueue({
  audioPlayer: { play: (source, listener) => playAudio(new Audio(), source, listener) },
  getMediaSource: (uri) => ({ uri, headers: getAuthHeaders() }),
  onPlayed: markPlayed,
});

export const pushToTalk = createPushToTalk({
  audioRecorder: { startRecording },
  playbackQueue,
  onRecorded: async (audio) => void sendClip({ ...audio, id: createUuid(), status: 'sending' }),
});

export function clearPressResult(): void {
  talkStore.setState({ lastPressOutcome: null, microphoneProblem: null });
}

export async function startPress(): Promise<void> {
  clearPressResult();
  talkStore.setState({ lastPressOutcome: await pushToTalk.startPress() });
}

export function playMissedClips(clips: VoiceClip[]): void {
  for (const clip of clips) {
    markPlayed(clip.id);
    playbackQueue.enqueueClip(clip);
  }
}

/** Connects the socket. Returns a function that disconnects it and discards the channel's state. */
export function joinChannel(dispatcherId: string): () => void {
  function receiveClip(clip: VoiceClip): void {
    void queryClient.invalidateQueries({ queryKey: ['clips'] });
    if (clip.senderId === dispatcherId) return;
    talkStore.setState(({ unplayedClips }) => ({ unplayedClips: [...unplayedClips, clip] }));
    playbackQueue.enqueueClip(clip);
  }

  socket.on('clip:new', receiveClip).connect();
  return () => {
    socket.off('clip:new', receiveClip);
    disconnectSocket();
    pushToTalk.cancelPress();
    playbackQueue.clear();
    talkStore.setState(talkStore.getInitialState());
  };
}

socket.on('connect', () => talkStore.setState({ isConnected: true }));
socket.on('disconnect', () => talkStore.setState({ isConnected: false }));
socket.on('presence', ({ members }) => {
  const onDutyDrivers = members.filter(({ id, state }) => id !== OFFICE_MEMBER_ID && state !== 'off_duty');
  talkStore.setState({ onDutyDrivers });
});
