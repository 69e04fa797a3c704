import type { Expense } from '@amberlane/contracts';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LocalFile } from '../adapters/types';
import { useAccount } from '../context/ServicesContext';
import type { ExpenseDraft } from '../services/expenses/draftStore';
import { UNLISTED_RECORD_OPTIONS } from '../services/queryCache';
import { useToday } from './useClock';
import { useMediaSource } from './useMediaSource';

export function useUnsentDrafts(): ExpenseDraft[] {
  return useStore(useAccount().expenses.drafts.store).filter(({ stage }) => stage !== 'unchanged');
}

/** Opens a draft for editing. Its last state outlasts its removal, so a closing screen keeps its content. */
export function useOpenDraft(draftId: string): ExpenseDraft | undefined {
  const { drafts, openForm } = useAccount().expenses;
  const draft = useStore(drafts.store, () => drafts.findDraft(draftId));
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);
  useEffect(() => openForm(draftId), [openForm, draftId]);
  return lastDraft;
}

/** Resolves to the id of a draft that is empty, or filled from the given expense. */
export function useCreateDraft(): UseMutationResult<string, Error, Expense | undefined> {
  const { drafts } = useAccount().expenses;
  const today = useToday();
  return useMutation({ mutationFn: (source) => drafts.createDraft(today, source) });
}

export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAccount().expenses.drafts.removeDraft });
}

/** Takes the photo with the given function and stores it in the draft. */
export function useCapturePhoto(draftId: string): UseMutationResult<void, Error, () => Promise<LocalFile>> {
  const { drafts } = useAccount().expenses;
  return useMutation({ mutationFn: async (takePhoto) => drafts.setPhoto(draftId, await takePhoto()) });
}

/** Resolves to false when the driver cancels the picker. */
export function usePickPhoto(draftId: string): UseMutationResult<boolean, Error, void> {
  const { expenses } = useAccount();
  return useMutation({ mutationFn: () => expenses.pickPhoto(draftId) });
}

export function useDraftPhotoSource({ photoFileName, photoUrl }: ExpenseDraft): { uri: string } | null {
  const { fileStore } = useAccount().adapters;
  const remoteSource = useMediaSource(photoFileName ? null : photoUrl);
  const { data: uri } = useQuery({
    ...UNLISTED_RECORD_OPTIONS,
    queryKey: ['file-uri', photoFileName],
    queryFn: photoFileName ? () => fileStore.getFileUri(photoFileName) : skipToken,
    staleTime: 'static',
  });
  return uri ? { uri } : remoteSource;
}

/** Returns the uploaded fraction of the draft's photo, or undefined when no upload is in flight. */
export function useUploadProgress({ photoFileName }: ExpenseDraft): number | undefined {
  const { progressByFileName } = useAccount().expenses.photoUploader;
  return useStore(progressByFileName, (fractions) => (photoFileName ? fractions[photoFileName] : undefined));
}
