import { useMemo } from 'react';
import type { MediaSource } from '../adapters/types';
import { useAccount } from '../context/ServicesContext';

/** Returns the address and headers with which an image component loads a `/media/:id` URL. */
export function useMediaSource(mediaUrl: string | null): MediaSource | null {
  const { api } = useAccount();
  return useMemo(() => (mediaUrl === null ? null : api.getMediaSource(mediaUrl)), [api, mediaUrl]);
}
