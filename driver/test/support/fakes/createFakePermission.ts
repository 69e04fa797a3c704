import { createStore } from 'zustand/vanilla';
import type { PermissionStatus } from '../../../src/adapters/types';

export function createFakePermission() {
  const store = createStore<{ status: PermissionStatus; promptResult: PermissionStatus }>(() => ({
    status: 'granted',
    promptResult: 'granted',
  }));

  return {
    store,
    getPermission: async () => store.getState().status,
    async requestPermission() {
      const { status, promptResult } = store.getState();
      if (status === 'undetermined') store.setState({ status: promptResult });
      return store.getState().status;
    },

    /** A request made while `status` is undetermined results in `promptResult`. */
    setPermission(status: PermissionStatus, promptResult: PermissionStatus = 'granted') {
      store.setState({ status, promptResult });
    },
  };
}
