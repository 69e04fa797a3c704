import type { Links } from '../adapters/links';
import { useAdapters } from '../context/ServicesContext';
import { useToast } from './Toast';

/** Returns a press handler that opens another app, or shows `failureMessage` when none can be opened. */
export function useOpenLink(openLink: (links: Links) => Promise<void>, failureMessage: string): () => void {
  const { links } = useAdapters();
  const showToast = useToast();
  return () => void openLink(links).catch(() => showToast(failureMessage));
}
