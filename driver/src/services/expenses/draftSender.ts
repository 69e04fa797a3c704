import {
  type CreateExpenseRequest,
  createExpenseRequestSchema,
  type Expense,
  expenseSchema,
} from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import { getRejection } from '../../utils/appError';
import type { AccountContext } from '../accountContext';
import type { DraftStore, ExpenseDraft } from './draftStore';
import type { ExpenseCache } from './expenseCache';
import type { PhotoUploader } from './photoUploader';

interface DraftSenderDependencies extends Pick<AccountContext, 'api'> {
  cache: ExpenseCache;
  drafts: DraftStore;
  photoUploader: PhotoUploader;
}

/** Sends a submitted draft and then removes it. It does nothing for any other draft. */
export type SendDraft = (draftId: string) => Promise<void>;

const EXPENSE_FIELDS = ['type', 'amount', 'billDate', 'note', 'photoUrl'] as const;

function hasSameFields(expense: Expense, fields: CreateExpenseRequest): boolean {
  return EXPENSE_FIELDS.every((field) => expense[field] === fields[field]);
}

export function createDraftSender({ api, cache, drafts, photoUploader }: DraftSenderDependencies): SendDraft {
  const mutex = new Mutex();

  async function writeExpense({ id, isEdit, values, photoUrl }: ExpenseDraft): Promise<Expense> {
    const fields = createExpenseRequestSchema.parse({ ...values, photoUrl });
    if (!isEdit) {
      const expense = await api.post('/expenses', expenseSchema, { ...fields, id });
      // The fields differ when an earlier response was lost and the driver changed the form afterwards.
      if (hasSameFields(expense, fields)) return expense;
    }
    return api.patch(`/expenses/${id}`, expenseSchema, fields);
  }

  // The driver can reopen the draft, and change or discard it, during each of these requests.
  async function deliverDraft(draftId: string): Promise<void> {
    await photoUploader.uploadPhoto(draftId);
    const draft = drafts.findDraft(draftId);
    if (draft?.stage !== 'submitted' || !draft.photoUrl) return;
    await cache.storeExpense(draftId, await writeExpense(draft));
    if (drafts.findDraft(draftId) === draft) await drafts.removeDraft(draftId);
  }

  async function sendDraft(draftId: string): Promise<void> {
    const draft = drafts.findDraft(draftId);
    if (draft?.stage !== 'submitted') return;
    try {
      await deliverDraft(draftId);
    } catch (error) {
      const code = getRejection(error)?.code;
      if (code === 'media_not_found' && draft.photoUrl && draft.photoFileName) {
        // The server removes an upload that nothing has referenced for a week.
        await drafts.updateDraft(draftId, () => ({ photoUrl: null }));
        return sendDraft(draftId);
      }
      if (code === 'expense_reviewed') {
        cache.refresh();
        await drafts.removeDraft(draftId);
      } else if (code) {
        await drafts.updateDraft(draftId, () => ({ stage: 'changed' }));
      }
      throw error;
    }
  }

  return (draftId) => mutex.runExclusive(() => sendDraft(draftId));
}
