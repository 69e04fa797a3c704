import type { Expense } from '@amberlane/contracts';
import { z } from 'zod';
import type { LocalFile } from '../../adapters/types';
import type { AccountContext } from '../accountContext';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from '../persistedStore';
import {
  type DraftValues,
  draftValuesSchema,
  getDefaultValues,
  getExpenseValues,
  hasSameValues,
} from './draftValues';

const draftSchema = z.object({
  /** Also the id of the expense, which makes sending the draft twice harmless. */
  id: z.string(),
  isEdit: z.boolean(),
  /** `unchanged` drafts are dropped with their form; `submitted` ones are sent on each reconnect. */
  stage: z.enum(['unchanged', 'changed', 'submitted']),
  values: draftValuesSchema,
  photoFileName: z.string().nullable(),
  /** Set once the server has the photo. */
  photoUrl: z.string().nullable(),
  isPickingPhoto: z.boolean(),
});
export type ExpenseDraft = z.infer<typeof draftSchema>;

/** Expenses, and edits of expenses, that the server has not acknowledged. */
export interface DraftStore {
  store: ReadonlyStore<ExpenseDraft[]>;
  restore(): Promise<void>;
  findDraft(draftId: string): ExpenseDraft | undefined;
  /** Edits a submitted `source`, and prefills a new expense from any other. Resolves to the draft's id. */
  createDraft(today: string, source?: Expense): Promise<string>;
  updateDraft(draftId: string, getChanges: (draft: ExpenseDraft) => Partial<ExpenseDraft>): Promise<void>;
  /** Stores the form's values. It recreates `openDraft` if a background send has removed it meanwhile. */
  saveValues(openDraft: ExpenseDraft, values: DraftValues): Promise<void>;
  setPhoto(draftId: string, photo: LocalFile): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
  removeUnchangedDraft(draftId: string): Promise<void>;
}

export function createDraftStore({ driverId, adapters }: AccountContext): DraftStore {
  const { createUuid, fileStore, keyValueStore } = adapters;
  const store = createPersistedStore(
    keyValueStore,
    getStorageKey(driverId, 'expense-drafts'),
    z.array(draftSchema),
    [],
  );

  const findDraft: DraftStore['findDraft'] = (draftId) => store.getState().find(({ id }) => id === draftId);
  const updateDraft: DraftStore['updateDraft'] = (draftId, getChanges) =>
    store.update((drafts) =>
      drafts.map((draft) => (draft.id === draftId ? { ...draft, ...getChanges(draft) } : draft)),
    );

  return {
    store,
    restore: store.restore,
    findDraft,
    updateDraft,
    async createDraft(today, source) {
      const isEdit = source?.status === 'submitted';
      const draft: ExpenseDraft = {
        id: isEdit ? source.id : createUuid(),
        isEdit,
        stage: 'unchanged',
        values: source ? getExpenseValues(source) : getDefaultValues(today),
        photoFileName: null,
        photoUrl: source?.photoUrl ?? null,
        isPickingPhoto: false,
      };
      await store.update((drafts) => (findDraft(draft.id) ? drafts : [draft, ...drafts]));
      return draft.id;
    },
    saveValues: (openDraft, values) =>
      store.update((drafts) => {
        const draft = findDraft(openDraft.id) ?? { ...openDraft, photoFileName: null };
        if (hasSameValues(draft.values, values)) return drafts;
        return [{ ...draft, values, stage: 'changed' }, ...drafts.filter(({ id }) => id !== draft.id)];
      }),
    async setPhoto(draftId, photo) {
      const previousFileName = findDraft(draftId)?.photoFileName;
      const photoFileName = `expense-photo-${createUuid()}.jpg`;
      await fileStore.saveFile(photo, photoFileName);
      await updateDraft(draftId, () => ({ photoFileName, photoUrl: null, stage: 'changed' }));
      if (previousFileName) await fileStore.deleteFile(previousFileName);
    },
    async removeDraft(draftId) {
      const photoFileName = findDraft(draftId)?.photoFileName;
      await store.update((drafts) => drafts.filter(({ id }) => id !== draftId));
      if (photoFileName) await fileStore.deleteFile(photoFileName);
    },
    removeUnchangedDraft: (draftId) =>
      store.update((drafts) =>
        drafts.filter(
          ({ id, stage, isPickingPhoto }) => id !== draftId || stage !== 'unchanged' || isPickingPhoto,
        ),
      ),
  };
}
