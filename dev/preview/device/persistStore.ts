import type { StoreApi } from 'zustand/vanilla';

/** Keeps the state of `store` across reloads. Session storage makes each tab a separate device. */
export function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = `device:${name}`;
  const storedState = sessionStorage.getItem(key);
  if (storedState !== null) store.setState(JSON.parse(storedState) as State);
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
}
