import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../context/ServicesContext';
import type { Notice } from '../services/notices';

export function useNotices(): Notice[] {
  return useStore(useAccount().notices.store);
}

export function useDismissNotice(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAccount().notices.dismissNotice });
}
