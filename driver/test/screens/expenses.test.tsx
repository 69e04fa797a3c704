/** @jest-environment ./test/support/screenEnvironment.mjs */
import { addDays, ERROR_MESSAGES } from '@amberlane/contracts';
import { beforeEach, describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSalonToday } from '../../../backend/test/support/testSalon';
import { openTab, pressButton, renderApp, server } from '../support/renderApp';

async function fillForm(amount: string) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Fuel' })));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), amount));
}

describe('Scan bill', () => {
  let resolveSuggestion: (suggestion: object) => void;

  beforeEach(() => {
    server.receiptReader.setResult(new Promise((resolve) => (resolveSuggestion = resolve)));
  });

  async function renderForm() {
    const app = await renderApp(await server.createOffDutyDriver());
    await openTab('Bills');
    await pressButton('Scan bill');
    await pressButton('Take photo');
    await screen.findByLabelText('Amount');
    return app;
  }

  it('submits while the photo is still being read', async () => {
    await renderForm();
    await fillForm('120,50');

    await pressButton('Submit bill');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it('marks an amount that was read from the photo', async () => {
    await renderForm();

    resolveSuggestion({ amount: '88.25' });

    expect(await screen.findByText('Read from photo. Please check.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('88.25');
  });

  it('keeps a typed amount when a suggestion arrives later', async () => {
    await renderForm();
    await fillForm('45');

    resolveSuggestion({ amount: '88.25', billDate: getSalonToday() });

    await screen.findByText('From photo');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
  });

  it('names the cause of an ambiguous amount', async () => {
    await renderForm();
    await fillForm('1,250');

    await pressButton('Submit bill');

    expect(await screen.findByText(ERROR_MESSAGES.amount_ambiguous)).toBeOnTheScreen();
  });

  it('submits the date from the date picker', async () => {
    const { adapters } = await renderForm();
    await fillForm('20');

    await pressButton(/^Bill date/);
    await act(async () => adapters.DatePicker.selectDate(addDays(getSalonToday(), -1)));
    await pressButton('Submit bill');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  it('restores a form that the driver left', async () => {
    await renderForm();
    await fillForm('37.5');

    await pressButton('Back');
    await pressButton(/Not sent/);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('37.5');
  });
});

describe('Bill detail', () => {
  async function renderDetail() {
    const { driver, login } = await server.createOffDutyDriver();
    const expense = await server.createExpense({ driverId: driver.id, amount: '120.50' });
    await renderApp({ login });
    await openTab('Bills');
    await pressButton(/AED 120\.50/);
    return expense;
  }

  it('shows an edited amount', async () => {
    await renderDetail();

    await pressButton('Edit');
    await screen.findByLabelText('Amount');
    await fillForm('99');
    await pressButton('Save changes');

    expect(await screen.findByText('99.00')).toBeOnTheScreen();
  });

  it('deletes the bill after a confirmation', async () => {
    await renderDetail();

    await pressButton('Delete');
    await pressButton('Delete bill');

    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  });

  it('offers no Edit or Delete once the office has decided', async () => {
    const expense = await renderDetail();

    await server.updateExpense(expense.id, { status: 'approved' });

    await screen.findByText('Approved');
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('marks a decision as read on the server', async () => {
    const expense = await renderDetail();

    await server.updateExpense(expense.id, { status: 'approved' });

    const selectExpense = () => server.runSql('select is_unread from expenses where id = $1', [expense.id]);
    await waitFor(async () => expect(await selectExpense()).toEqual([{ is_unread: false }]));
  });
});
