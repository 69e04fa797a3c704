import { type LoginRequest, loginResponseSchema } from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../adapters';
import { createRuleError } from '../utils/appError';
import { type Account, createAccount } from './account';
import { type ApiDependencies, createApiClient, type Credentials } from './apiClient';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from './persistedStore';
import type { Identity } from './profile';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'restore_failed' }
  | { status: 'signed_out'; isTokenRejected: boolean }
  | { status: 'signed_in'; account: Account };

export interface AuthService {
  store: ReadonlyStore<AuthState>;
  /** Loads the signed-in account from storage, once, without a request. Call it again after a failure. */
  restore(): Promise<AuthState>;
  signIn(request: LoginRequest): Promise<void>;
  /** Clears the read cache and keeps unsent data. Rejects while the driver is on duty. */
  signOut(): Promise<void>;
}

const identitySchema = loginResponseSchema.omit({ token: true }).nullable();

export function createAuthService(adapters: Adapters, apiDependencies: ApiDependencies): AuthService {
  const { keyValueStore, tokenStore } = adapters;
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));
  const storedIdentity = createPersistedStore(keyValueStore, getStorageKey('identity'), identitySchema, null);
  // An account is reused after a new sign-in, so that each persisted queue has one writer.
  const accountsByDriverId = new Map<string, Account>();
  const mutex = new Mutex();
  let token: string | null = null;

  function createCredentials(driverId: string): Credentials {
    const isSignedIn = (): boolean => storedIdentity.getState()?.driver.id === driverId;
    const getLoadedToken = (): string | null => (isSignedIn() ? token : null);
    return {
      getLoadedToken,
      async loadToken() {
        if (isSignedIn()) token ??= await tokenStore.readToken().catch(() => null);
        return getLoadedToken();
      },
      handleRejectedToken(rejectedToken) {
        void mutex.runExclusive(async () => {
          if (rejectedToken === token) await closeAccount({ isTokenRejected: true });
        });
      },
    };
  }

  async function openAccount(identity: Identity): Promise<void> {
    const driverId = identity.driver.id;
    const account =
      accountsByDriverId.get(driverId) ??
      createAccount(adapters, apiDependencies, identity, createCredentials(driverId));
    accountsByDriverId.set(driverId, account);
    await account.restore();
    store.setState({ status: 'signed_in', account }, true);
  }

  async function closeAccount({ isTokenRejected }: { isTokenRejected: boolean }): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signed_in') return;
    store.setState({ status: 'signed_out', isTokenRejected }, true);
    await state.account.stop();
    await storedIdentity.update(() => null);
    token = null;
    await state.account.queryCache.clear();
    await tokenStore.deleteToken();
  }

  async function restoreAccount(): Promise<void> {
    await Promise.all([storedIdentity.restore(), apiDependencies.clock.restore()]);
    const identity = storedIdentity.getState();
    // undefined means that the keychain is locked. The driver stays signed in, and loadToken retries.
    const storedToken = await tokenStore.readToken().catch(() => undefined);
    if (identity && storedToken !== null) {
      token = storedToken ?? null;
      return openAccount(identity);
    }
    // The iOS keychain survives a reinstall, whereas the stored identity does not.
    if (storedToken && adapters.appLifecycle.isActive()) await tokenStore.deleteToken();
    store.setState({ status: 'signed_out', isTokenRejected: false }, true);
  }

  return {
    store,
    restore: () =>
      mutex.runExclusive(async () => {
        const { status } = store.getState();
        if (status === 'restoring' || status === 'restore_failed') {
          await restoreAccount().catch(() => store.setState({ status: 'restore_failed' }, true));
        }
        return store.getState();
      }),
    signIn: (request) =>
      mutex.runExclusive(async () => {
        if (store.getState().status === 'signed_in') return;
        const anonymousApi = createApiClient(apiDependencies);
        const { token: newToken, ...identity } = await anonymousApi.post(
          '/auth/login',
          loginResponseSchema,
          request,
        );
        await tokenStore.writeToken(newToken);
        await storedIdentity.update(() => identity);
        token = newToken;
        await openAccount(identity);
      }),
    signOut: () =>
      mutex.runExclusive(async () => {
        const state = store.getState();
        if (state.status !== 'signed_in') return;
        if (state.account.duty.store.getState().session) throw createRuleError('still_on_duty');
        // Sign-out also works offline. The next sign-in then revokes this token.
        state.account.api.post('/auth/logout', z.unknown()).catch(() => undefined);
        await closeAccount({ isTokenRejected: false });
      }),
  };
}
