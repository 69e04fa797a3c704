import { Mutex } from 'async-mutex';
import type { NotificationContent } from '../adapters/notifier';
import type { Unsubscribe } from '../adapters/types';
import type { AccountContext, ServiceLifecycle } from './accountContext';
import type { DutyService } from './duty';
import type { ExpenseService } from './expenses/expenses';
import type { Tracker } from './tracking/tracker';

/** Off duty the system suspends the app's retry timers, so a scheduled task sends what is left. */
export interface BackgroundDelivery extends ServiceLifecycle {
  /** The body of that task. It needs no `start`, and never rejects. */
  sendUnsentData(): Promise<void>;
  /** A headless launch has no retry timer, so each of its location events retries the outbox. Never rejects. */
  handleHeadlessEvent(): Promise<void>;
}

// Until the server has End duty, the next driver cannot start with the same vehicle.
const END_DUTY_REMINDER = {
  title: 'End duty is not sent yet',
  body: 'Open Amberlane when you have signal, so that the vehicle is free for the next driver.',
};

// A headless launch has no socket or foreground service, and gets only a few positions an hour.
const HEADLESS_REMINDER = {
  title: 'Open Amberlane',
  body: 'Your phone closed the app while you are on duty. Open it to get trips and hear Talk.',
};

export function createBackgroundDelivery(
  { adapters, duty, outbox }: AccountContext & { duty: DutyService },
  { expenses, tracker }: { expenses: ExpenseService; tracker: Tracker },
): BackgroundDelivery {
  const { appLifecycle, backgroundScheduler, notifier } = adapters;
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  /** Undefined until the first call of setReminder, because an earlier launch may have left one. */
  let shownReminder: NotificationContent | null | undefined;

  function hasUnsentData(): boolean {
    return (
      outbox.entries.getState().length > 0 ||
      tracker.store.getState().unsentPointCount > 0 ||
      expenses.drafts.store.getState().some(({ stage }) => stage === 'submitted')
    );
  }

  function selectReminder(): NotificationContent | null {
    if (appLifecycle.isActive()) return null;
    if (outbox.entries.getState().some(({ type }) => type === 'end_duty')) return END_DUTY_REMINDER;
    return !isStarted && duty.store.getState().session ? HEADLESS_REMINDER : null;
  }

  async function updateReminder(): Promise<void> {
    const reminder = selectReminder();
    // Showing it again would bring back a reminder that the driver has dismissed.
    if (reminder === shownReminder) return;
    await notifier.setReminder(reminder);
    shownReminder = reminder;
  }

  async function reconcile(): Promise<void> {
    await mutex.runExclusive(() =>
      Promise.allSettled([backgroundScheduler.setEnabled(hasUnsentData()), updateReminder()]),
    );
  }

  return {
    async sendUnsentData() {
      await Promise.allSettled([outbox.drain(), tracker.uploadPoints(), expenses.sendSubmittedDrafts()]);
      await reconcile();
    },
    async handleHeadlessEvent() {
      await outbox.drain().catch(() => undefined);
      await reconcile();
    },
    start() {
      isStarted = true;
      subscriptions = [appLifecycle.subscribe(reconcile), outbox.entries.subscribe(reconcile)];
      void reconcile();
    },
    stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
}
