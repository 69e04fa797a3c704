import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { AppLifecycle } from '../appLifecycle';

/** Keeps the splash screen visible until hideSplashScreen is called. */
export function createAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
