import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_MAX_HEIGHT = 740;

/** True on phones, such as 360×640, where a screen must use its denser layout. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= SHORT_SCREEN_MAX_HEIGHT;
}
