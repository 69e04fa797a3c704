import Constants from 'expo-constants';

export interface NativeConfig {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  hasGoogleMapsApiKey: boolean;
}

export function readNativeConfig(): NativeConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Set it in driver/.env and restart Metro.');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    hasGoogleMapsApiKey: Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true,
  };
}
