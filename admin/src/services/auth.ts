import type { LoginRequest } from '@amberlane/contracts';
import type { DispatcherLoginResponse } from '@amberlane/contracts/admin';
import { adminClient } from './apiClient';
import { authStore, clearToken } from './authStore';
import { queryClient } from './queryClient';

export async function signIn(request: LoginRequest): Promise<void> {
  const { data } = await adminClient.post<DispatcherLoginResponse>('/auth/login', request);
  queryClient.clear();
  authStore.setState({ token: data.token });
}

/** Removes the token from this browser even when the server cannot be reached to revoke it. */
export async function signOut(): Promise<void> {
  await adminClient.post('/auth/logout').then(clearToken, clearToken);
}
