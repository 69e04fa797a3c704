import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

// Loaded once per Jest worker.
const backendSupport = tsImport('../../../backend/test/support/testServer.ts', import.meta.url);

/**
 * Starts the real backend for one test file and exposes it as `globalThis.testServer`. An environment
 * runs outside Jest's sandbox, so React Native's mocks and export conditions do not reach the backend.
 */
export default class ScreenEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer } = await backendSupport;
    this.global.testServer = await startTestServer();
  }

  async teardown() {
    await this.global.testServer?.close();
    await super.teardown();
  }
}
