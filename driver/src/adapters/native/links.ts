import { Linking, Platform } from 'react-native';
import type { Links } from '../links';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?dirflg=d&daddr='
    : 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=';

// No canOpenURL check: on Android it returns false for any scheme that the manifest does not query.
export const links: Links = {
  async openDirections({ lat, lon }) {
    await Linking.openURL(`${DIRECTIONS_URL_PREFIX}${lat},${lon}`);
  },
  async dialPhoneNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
