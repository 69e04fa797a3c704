import { type DriverActivity, type DutySession, type DutyState, getDutyState } from '@amberlane/contracts';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../context/ServicesContext';
import { type Resource, toResource } from './resource';

/** The data is the open session with pending entries applied, or null when off duty. */
export function useDutySession(): Resource<DutySession | null> {
  const { duty } = useAccount();
  const session = useStore(duty.store, (status) => status.session);
  return toResource(useQuery(duty.queryOptions), session);
}

export function useDutyState(): DutyState {
  return useStore(useAccount().duty.store, (status) => getDutyState(status.session));
}

export function useDriverActivity(): DriverActivity {
  const { trips } = useAccount();
  return { dutyState: useDutyState(), hasTripInProgress: useStore(trips.store, trips.hasTripInProgress) };
}

export function useIsTrackingSuspended(): boolean {
  return useStore(useAccount().duty.store, (status) => status.isTrackingSuspended);
}

export function useStartBreak(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccount().duty.startBreak });
}

export function useEndBreak(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccount().duty.endBreak });
}

export function useEndDuty(): UseMutationResult<void, Error, number> {
  return useMutation({ mutationFn: useAccount().duty.endDuty });
}

export function useContinueDuty(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccount().duty.continueDuty });
}
