import { mediaUrlSchema } from '@amberlane/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { rootClient, TRANSFER_TIMEOUT_MS } from '../services/apiClient';

async function downloadMedia(mediaUrl: string): Promise<Blob> {
  // A direct database write can store any URL, and the token must not reach another origin.
  const path = mediaUrlSchema.parse(mediaUrl);
  return (await rootClient.get<Blob>(path, { responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS })).data;
}

export function useMedia(mediaUrl: string): UseQueryResult<Blob> {
  return useQuery({
    queryKey: ['media', mediaUrl],
    queryFn: () => downloadMedia(mediaUrl),
    staleTime: 'static',
  });
}
