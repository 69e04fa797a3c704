import type { BackgroundScheduler } from '../../../src/adapters/backgroundScheduler';

export function createFakeBackgroundScheduler() {
  let isTaskEnabled = false;

  const adapter: BackgroundScheduler = {
    defineTask() {},
    async setEnabled(isEnabled) {
      isTaskEnabled = isEnabled;
    },
  };

  return { ...adapter, isEnabled: () => isTaskEnabled };
}
