import type { Unsubscribe } from './types';

export interface AppLifecycle {
  /** True while the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
