import { describe } from '@jest/globals';
import { Platform } from 'react-native';

/** Defines the tests only under the preset of `platform`. */
export function describeOn(platform: 'android' | 'ios', name: string, defineTests: () => void) {
  if (Platform.OS === platform) describe(`${name} on ${platform}`, defineTests);
}
