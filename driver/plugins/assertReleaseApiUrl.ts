const CORRECTION = 'Set it in driver/.env, for example EXPO_PUBLIC_API_URL=https://amberlane.example.com';

/** Android and iOS block plain HTTP in a release build, so such a build could never sign in. */
export function assertReleaseApiUrl(apiUrl: string | undefined): void {
  if (!apiUrl) throw new Error(`EXPO_PUBLIC_API_URL is required in a release build. ${CORRECTION}`);
  if (!/^https:\/\/[^?#]+$/.test(apiUrl.trim()) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// base URL in a release build, but is "${apiUrl}". ${CORRECTION}`,
    );
  }
}
