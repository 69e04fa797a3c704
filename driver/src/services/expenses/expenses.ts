import { expenseSchema, type ExpenseSuggestion, expenseSuggestionSchema } from '@amberlane/contracts';
import { InfiniteQueryObserver, noop, QueryObserver } from '@tanstack/react-query';
import type { LocalFile, Unsubscribe } from '../../adapters/types';
import { getRejection, ignoreNotFound } from '../../utils/appError';
import type { AccountContext, ServiceLifecycle } from '../accountContext';
import { createRetryTimer } from '../retryTimer';
import { createDraftSender } from './draftSender';
import { createDraftStore, type DraftStore } from './draftStore';
import type { DraftValues } from './draftValues';
import { createExpenseCache, type ExpenseCache } from './expenseCache';
import { createPhotoUploader, type PhotoUploader } from './photoUploader';

// The server may read a rotated photo for 30 s. Submit never waits for this request.
const SUGGESTION_TIMEOUT_MS = 35_000;

export interface ExpenseService extends ServiceLifecycle {
  cache: ExpenseCache;
  drafts: DraftStore;
  photoUploader: PhotoUploader;
  /** Keeps the draft from being sent automatically until the returned function closes its form. */
  openForm(draftId: string): Unsubscribe;
  /** Resolves to false when the driver cancels the picker. */
  pickPhoto(draftId: string): Promise<boolean>;
  /** Uploads the draft's photo and asks the server what it shows. */
  fetchSuggestion(draftId: string): Promise<ExpenseSuggestion>;
  submitDraft(draftId: string, values: DraftValues): Promise<void>;
  /** Sends each submitted draft whose form is closed. */
  sendSubmittedDrafts(): Promise<void>;
  deleteExpense(expenseId: string): Promise<void>;
  markRead(expenseId: string): Promise<void>;
}

export function createExpenseService(context: AccountContext): ExpenseService {
  const { api, notices, queryCache, realtime } = context;
  const { appLifecycle, photoPicker } = context.adapters;
  const cache = createExpenseCache(context);
  const drafts = createDraftStore(context);
  const photoUploader = createPhotoUploader(context, drafts);
  const sendDraft = createDraftSender({ api, cache, drafts, photoUploader });
  const retryTimer = createRetryTimer(sendSubmittedDrafts);
  let subscriptions: Unsubscribe[] = [];
  let openDraftId: string | null = null;
  let isStarted = false;

  /** An open form shows a rejection itself. */
  async function sendAndReport(draftId: string): Promise<void> {
    try {
      await sendDraft(draftId);
    } catch (error) {
      const rejection = getRejection(error);
      if (rejection && draftId !== openDraftId) {
        await notices.addNotice({ id: draftId, title: 'A bill was not sent', message: rejection.message });
      }
      throw error;
    }
  }

  async function sendSubmittedDrafts(): Promise<void> {
    for (const { id, stage } of drafts.store.getState()) {
      if (id === openDraftId || stage !== 'submitted') continue;
      try {
        await sendAndReport(id);
        retryTimer.reset();
      } catch (error) {
        if (isStarted && !getRejection(error)) return retryTimer.schedule();
      }
    }
  }

  async function attachPickedPhoto(
    draftId: string,
    getPhoto: () => Promise<LocalFile | null>,
  ): Promise<boolean> {
    try {
      const photo = await getPhoto();
      if (photo) await drafts.setPhoto(draftId, photo);
      return photo !== null;
    } finally {
      await drafts.updateDraft(draftId, () => ({ isPickingPhoto: false }));
    }
  }

  /** Android can destroy the activity, or the whole process, while the picker is open. */
  async function recoverPickedPhoto(): Promise<void> {
    const draft = drafts.store.getState().find(({ isPickingPhoto }) => isPickingPhoto);
    if (draft && draft.id !== openDraftId) await attachPickedPhoto(draft.id, photoPicker.recoverPickedPhoto);
  }

  realtime.socket.on('expense:changed', cache.refresh);
  realtime.socket.on('connect', sendSubmittedDrafts);

  return {
    cache,
    drafts,
    photoUploader,
    restore: drafts.restore,
    start() {
      isStarted = true;
      subscriptions = [
        new InfiniteQueryObserver(queryCache.client, cache.listOptions).subscribe(noop),
        new QueryObserver(queryCache.client, cache.summaryOptions).subscribe(noop),
        appLifecycle.subscribe((isActive) => isActive && void recoverPickedPhoto()),
      ];
      void recoverPickedPhoto();
    },
    stop() {
      isStarted = false;
      retryTimer.reset();
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
    openForm(draftId) {
      openDraftId = draftId;
      return () => {
        openDraftId = null;
        void drafts.removeUnchangedDraft(draftId).then(sendSubmittedDrafts);
      };
    },
    async pickPhoto(draftId) {
      await drafts.updateDraft(draftId, () => ({ isPickingPhoto: true }));
      return attachPickedPhoto(draftId, photoPicker.pickPhoto);
    },
    async fetchSuggestion(draftId) {
      const photoUrl = await photoUploader.uploadPhoto(draftId);
      return api.post('/expenses/suggestion', expenseSuggestionSchema, { photoUrl }, SUGGESTION_TIMEOUT_MS);
    },
    async submitDraft(draftId, values) {
      await drafts.updateDraft(draftId, () => ({ values, stage: 'submitted' }));
      await sendAndReport(draftId);
    },
    sendSubmittedDrafts,
    async deleteExpense(expenseId) {
      // The expense is already gone when the response to an earlier attempt was lost.
      await api.delete(`/expenses/${expenseId}`).catch(ignoreNotFound).finally(cache.refresh);
      await drafts.removeDraft(expenseId);
      await cache.storeExpense(expenseId, null);
    },
    async markRead(expenseId) {
      await cache.storeExpense(expenseId, await api.post(`/expenses/${expenseId}/read`, expenseSchema));
    },
  };
}
