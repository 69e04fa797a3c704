import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../adapters/types';
import type { AccountContext, ServiceLifecycle } from './accountContext';
import type { ExpenseService } from './expenses/expenses';
import type { Tracker } from './tracking/tracker';

/** Off duty the system suspends the app's retry timers, so a scheduled task sends what is left. */
export interface BackgroundDelivery extends ServiceLifecycle {
  /** The body of that task. It needs no `start`, and never rejects. */
  sendUnsentData(): Promise<void>;
}

// Until the server has End duty, the next driver cannot start with the same vehicle.
const END_DUTY_REMINDER = {
  title: 'End duty is not sent yet',
  body: 'Open Amberlane when you have signal, so that the vehicle is free for the next driver.',
};

export function createBackgroundDelivery(
  { adapters, outbox }: AccountContext,
  { expenses, tracker }: { expenses: ExpenseService; tracker: Tracker },
): BackgroundDelivery {
  const { appLifecycle, backgroundScheduler, notifier } = adapters;
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  function hasUnsentData(): boolean {
    return (
      outbox.entries.getState().length > 0 ||
      tracker.store.getState().unsentPointCount > 0 ||
      expenses.drafts.store.getState().some(({ stage }) => stage === 'submitted')
    );
  }

  function isReminderNeeded(): boolean {
    return !appLifecycle.isActive() && outbox.entries.getState().some(({ type }) => type === 'end_duty');
  }

  async function reconcile(): Promise<void> {
    await mutex.runExclusive(() =>
      Promise.allSettled([
        backgroundScheduler.setEnabled(hasUnsentData()),
        notifier.setReminder(isReminderNeeded() ? END_DUTY_REMINDER : null),
      ]),
    );
  }

  return {
    async sendUnsentData() {
      await Promise.allSettled([outbox.drain(), tracker.uploadPoints(), expenses.sendSubmittedDrafts()]);
      await reconcile();
    },
    start() {
      subscriptions = [appLifecycle.subscribe(reconcile), outbox.entries.subscribe(reconcile)];
      void reconcile();
    },
    stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
}
