import { uploadResponseSchema } from '@amberlane/contracts';
import { createStore } from 'zustand/vanilla';
import { createRuleError } from '../../utils/appError';
import type { AccountContext } from '../accountContext';
import type { ReadonlyStore } from '../persistedStore';
import type { DraftStore } from './draftStore';

export interface PhotoUploader {
  /** The fraction, from 0 to 1, of each upload in flight. */
  progressByFileName: ReadonlyStore<Partial<Record<string, number>>>;
  /** Resolves to the URL of the draft's photo. It joins an upload in flight and repeats no finished one. */
  uploadPhoto(draftId: string): Promise<string>;
}

export function createPhotoUploader({ adapters, api }: AccountContext, drafts: DraftStore): PhotoUploader {
  const progressByFileName = createStore<Partial<Record<string, number>>>(() => ({}));
  const uploadsByFileName = new Map<string, Promise<string>>();

  async function uploadFile(draftId: string, fileName: string): Promise<string> {
    const setProgress = (fraction?: number): void => progressByFileName.setState({ [fileName]: fraction });
    try {
      setProgress(0);
      const uri = await adapters.fileStore.getFileUri(fileName);
      if (uri === null) throw createRuleError('photo_required');
      const options = { fields: { kind: 'expense_photo' }, onProgress: setProgress };
      const { url } = await api.upload(
        '/media',
        uploadResponseSchema,
        { uri, mimeType: 'image/jpeg' },
        options,
      );
      // The driver may have replaced the photo during the upload.
      await drafts.updateDraft(draftId, (draft) =>
        draft.photoFileName === fileName ? { photoUrl: url } : {},
      );
      return url;
    } finally {
      uploadsByFileName.delete(fileName);
      setProgress(undefined);
    }
  }

  return {
    progressByFileName,
    async uploadPhoto(draftId) {
      const draft = drafts.findDraft(draftId);
      if (draft?.photoUrl) return draft.photoUrl;
      if (!draft?.photoFileName) throw createRuleError('photo_required');
      const upload = uploadsByFileName.get(draft.photoFileName) ?? uploadFile(draftId, draft.photoFileName);
      uploadsByFileName.set(draft.photoFileName, upload);
      return upload;
    },
  };
}
