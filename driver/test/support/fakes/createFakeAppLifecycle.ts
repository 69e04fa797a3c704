import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../../../src/adapters/appLifecycle';

export function createFakeAppLifecycle() {
  const store = createStore(() => ({ isActive: true, isSplashScreenVisible: true }));

  const adapter: AppLifecycle = {
    isActive: () => store.getState().isActive,
    subscribe: (listener) =>
      store.subscribe(({ isActive }, previousState) => {
        if (isActive !== previousState.isActive) listener(isActive);
      }),
    hideSplashScreen: () => store.setState({ isSplashScreenVisible: false }),
  };

  return {
    ...adapter,
    store,
    setActive: (isActive: boolean) => store.setState({ isActive }),
    isSplashScreenVisible: () => store.getState().isSplashScreenVisible,
  };
}
