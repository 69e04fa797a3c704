import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const authStore = createStore(
  persist<{ token: string | null }>(() => ({ token: null }), { name: 'amberlane-office' }),
);

export function getAuthHeaders(): { Authorization: string } {
  return { Authorization: `Bearer ${authStore.getState().token ?? ''}` };
}

export function clearToken(): void {
  authStore.setState({ token: null });
}
