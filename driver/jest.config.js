// jest-expo mocks the native module behind Expo's fetch. This keeps Node's fetch, which reaches a loopback server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Name prefixes of the packages that are published as ES modules, JSX, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@noble',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'expo',
  'nativewind',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // A file named *.ios.test.ts or *.android.test.ts runs on that platform only.
    testRegex: `/test/(native|screens)/[^.]+(\\.${platform})?\\.test\\.tsx?$`,
    testMatch: null,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default is one worker on two cores, and screen tests often wait for the backend.
  maxWorkers: 3,
  testTimeout: 60_000,
};
