import type { DutySession, Trip } from '@amberlane/contracts';
import { useState } from 'react';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useDutySession, useEndDuty } from '../../hooks/useDuty';
import { useTrips } from '../../hooks/useTrips';
import type { RootStackParamList } from '../../navigation/types';
import { getErrorMessage } from '../../utils/appError';

export interface EndDutyFlow {
  session: DutySession;
  tripCount: number;
  isEnding: boolean;
  endDuty(endOdometerKm: number): void;
}

function isFinishedSince({ finishedAt }: Trip, startedAt: string): boolean {
  return finishedAt !== null && Date.parse(finishedAt) >= Date.parse(startedAt);
}

/** Returns null when the session was ended by anything other than `endDuty`. */
export function useEndDutyFlow(
  onEnded: (summary: RootStackParamList['DutySummary']) => void,
): EndDutyFlow | null {
  const { clock } = useServices();
  const showToast = useToast();
  const mutation = useEndDuty();
  const completedTrips = useTrips('completed').data ?? [];
  const openSession = useDutySession().data;
  const [initialSession] = useState(openSession);

  // The queued entry closes the session before onEnded runs, which must not look like a remote end.
  const isEnding = mutation.isPending || mutation.isSuccess;
  const session = openSession ?? (isEnding ? initialSession : null);
  if (!session) return null;

  const tripCount = completedTrips.filter((trip) => isFinishedSince(trip, session.startedAt)).length;
  return {
    session,
    tripCount,
    isEnding,
    endDuty: (endOdometerKm) =>
      mutation.mutate(endOdometerKm, {
        onSuccess() {
          const endedAt = clock.getTimestamp();
          onEnded({ session: { ...session, state: 'ended', endOdometerKm, endedAt }, tripCount });
        },
        onError: (error) => showToast(getErrorMessage(error)),
      }),
  };
}
