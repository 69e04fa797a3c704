import { createJpeg } from '@amberlane/backend/test/support/mediaSamples';
import { getSalonToday } from '@amberlane/backend/test/support/testSalon';
import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { addDays, expenseSchema } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, type TestPhone, waitUntil } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

const VALUES = { type: 'fuel', amount: '120,50', billDate: getSalonToday(), note: '', sources: {} } as const;

async function createPhoto(phone: TestPhone) {
  return phone.adapters.fileStore.createTemporaryFile(await createJpeg(), 'image/jpeg');
}

async function createPhoneWithDraft() {
  const phone = await startTestPhone(server, (await server.createOffDutyDriver()).login);
  const { drafts } = phone.account.expenses;
  const draftId = await drafts.createDraft(getSalonToday());
  await drafts.setPhoto(draftId, await createPhoto(phone));
  return { phone, draftId };
}

function selectExpenses(phone: TestPhone) {
  return server.runSql('select amount, status from expenses where driver_id = $1 order by created_at', [
    phone.account.driverId,
  ]);
}

async function createDraftFromExpense(phone: TestPhone, expenseId: string) {
  const expense = await phone.account.api.get(`/expenses/${expenseId}`, expenseSchema);
  return phone.account.expenses.drafts.createDraft(getSalonToday(), expense);
}

describe('submitting', () => {
  it('creates one expense for a double tap', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { submitDraft } = phone.account.expenses;

    await Promise.all([submitDraft(draftId, VALUES), submitDraft(draftId, VALUES)]);

    expect(await selectExpenses(phone)).toEqual([{ amount: '120.50', status: 'submitted' }]);
  });

  it('removes the draft and its photo file afterwards', async () => {
    const { phone, draftId } = await createPhoneWithDraft();

    await phone.account.expenses.submitDraft(draftId, VALUES);

    expect(phone.account.expenses.drafts.store.getState()).toEqual([]);
    expect(phone.adapters.fileStore.getSavedFileNames()).toEqual([]);
  });

  it('reuses the upload that was started for the suggestion', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { fetchSuggestion, submitDraft } = phone.account.expenses;

    await Promise.all([fetchSuggestion(draftId), submitDraft(draftId, VALUES)]);

    expect(phone.requestLog.filter((request) => request === 'POST /media')).toHaveLength(1);
  });

  it('keeps one expense, with the corrected amount, after a lost response', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { photoUploader, submitDraft } = phone.account.expenses;
    await photoUploader.uploadPhoto(draftId);
    phone.setNetwork('lost_response');
    await expect(submitDraft(draftId, VALUES)).rejects.toThrow('Connection needed');

    phone.setNetwork('online');
    await submitDraft(draftId, { ...VALUES, amount: '125.50' });

    expect(await selectExpenses(phone)).toEqual([{ amount: '125.50', status: 'submitted' }]);
  });

  it('uploads the photo again when the server has removed it', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    await phone.account.expenses.photoUploader.uploadPhoto(draftId);
    await server.runSql("delete from media_files where owner_id = $1 and kind = 'expense_photo'", [
      phone.account.driverId,
    ]);

    await phone.account.expenses.submitDraft(draftId, VALUES);

    expect(await selectExpenses(phone)).toHaveLength(1);
  });
});

describe('a draft that the driver reopens while it is being sent', () => {
  it('is not stored when it is discarded during the upload', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { drafts, photoUploader, submitDraft } = phone.account.expenses;
    photoUploader.progressByFileName.subscribe(() => drafts.removeDraft(draftId));

    await Promise.allSettled([submitDraft(draftId, VALUES)]);

    expect(await selectExpenses(phone)).toEqual([]);
  });

  it('applies a correction to the expense that was stored meanwhile', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { drafts, photoUploader, submitDraft } = phone.account.expenses;
    await photoUploader.uploadPhoto(draftId);
    const openDraft = drafts.store.getState()[0];
    await submitDraft(draftId, VALUES);

    await drafts.saveValues(openDraft, { ...VALUES, amount: '12.05' });
    await submitDraft(draftId, { ...VALUES, amount: '12.05' });

    expect(await selectExpenses(phone)).toEqual([{ amount: '12.05', status: 'submitted' }]);
  });

  it('stays queued when a field only gets the focus', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { drafts, submitDraft } = phone.account.expenses;
    phone.setNetwork('offline');
    await expect(submitDraft(draftId, VALUES)).rejects.toThrow();

    await drafts.saveValues(drafts.store.getState()[0], { ...VALUES, sources: { amount: 'driver' } });

    expect(drafts.findDraft(draftId)?.stage).toBe('submitted');
  });
});

describe('a draft that was submitted offline', () => {
  it('is sent by itself after process death, once the connection returns', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    phone.setNetwork('offline');
    await expect(phone.account.expenses.submitDraft(draftId, VALUES)).rejects.toThrow();
    phone.adapters.fileStore.purgeTemporaryFiles();
    await phone.restart();

    await phone.reconnect();

    await waitUntil(async () => expect(await selectExpenses(phone)).toHaveLength(1));
  });

  it('is kept, with a notice, when the server refuses it', async () => {
    const { phone, draftId } = await createPhoneWithDraft();
    const { expenses, notices } = phone.account;
    phone.setNetwork('offline');
    await expect(
      expenses.submitDraft(draftId, { ...VALUES, billDate: addDays(getSalonToday(), -31) }),
    ).rejects.toThrow();

    await phone.reconnect();

    await waitUntil(() => expect(notices.store.getState()).toMatchObject([{ title: 'A bill was not sent' }]));
    expect(expenses.drafts.findDraft(draftId)?.stage).toBe('changed');
  });
});

describe('a stored expense', () => {
  async function createPhoneWithExpense() {
    const { phone, draftId } = await createPhoneWithDraft();
    await phone.account.expenses.submitDraft(draftId, VALUES);
    return { phone, expenseId: draftId };
  }

  it("keeps the office's decision when an edit arrives after it", async () => {
    const { phone, expenseId } = await createPhoneWithExpense();
    const draftId = await createDraftFromExpense(phone, expenseId);
    await server.updateExpense(expenseId, { status: 'approved' });

    const submission = phone.account.expenses.submitDraft(draftId, { ...VALUES, amount: '999' });

    await expect(submission).rejects.toThrow('The office has already decided');
    expect(await selectExpenses(phone)).toEqual([{ amount: '120.50', status: 'approved' }]);
  });

  it('can be submitted again as a new expense after a rejection', async () => {
    const { phone, expenseId } = await createPhoneWithExpense();
    await server.updateExpense(expenseId, { status: 'rejected', reviewerComment: 'Blurry' });

    await phone.account.expenses.submitDraft(await createDraftFromExpense(phone, expenseId), VALUES);

    expect(await selectExpenses(phone)).toMatchObject([{ status: 'rejected' }, { status: 'submitted' }]);
  });

  it('counts as deleted when the response to the first deletion was lost', async () => {
    const { phone, expenseId } = await createPhoneWithExpense();
    phone.setNetwork('lost_response');
    await expect(phone.account.expenses.deleteExpense(expenseId)).rejects.toThrow();

    phone.setNetwork('online');

    await expect(phone.account.expenses.deleteExpense(expenseId)).resolves.toBeUndefined();
  });
});

it('attaches a photo that was picked while Android had killed the app', async () => {
  const phone = await startTestPhone(server, (await server.createOffDutyDriver()).login);
  const draftId = await phone.account.expenses.drafts.createDraft(getSalonToday());
  await phone.account.expenses.drafts.updateDraft(draftId, () => ({ isPickingPhoto: true }));
  phone.adapters.photoPicker.recoverPickedPhoto = () => createPhoto(phone);

  await phone.restart();

  await waitUntil(() =>
    expect(phone.account.expenses.drafts.findDraft(draftId)?.photoFileName).toMatch(/\.jpg$/),
  );
});
