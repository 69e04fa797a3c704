export interface BackgroundScheduler {
  /** Defines the periodic task. Call it once, while the entry module is evaluated. */
  defineTask(runTask: () => Promise<void>): void;
  /** While enabled, the system runs the task when it chooses: with a network, at most every 15 minutes. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
