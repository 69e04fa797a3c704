import type { LoginRequest } from '@amberlane/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { AuthState } from '../services/auth';

export function useAuthState(): AuthState {
  return useStore(useServices().auth.store);
}

/** Reads the stored account again after the status `restore_failed`. */
export function useRetryRestore(): UseMutationResult<AuthState, Error, void> {
  return useMutation({ mutationFn: useServices().auth.restore });
}

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  return useMutation({ mutationFn: useServices().auth.signIn });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().auth.signOut });
}
