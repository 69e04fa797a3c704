import { ERROR_MESSAGES, validateOnlineAndIdle } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DisabledReason } from '../../components/DisabledReason';
import { useToast } from '../../components/Toast';
import { useAdapters } from '../../context/ServicesContext';
import {
  useContinueDuty,
  useDriverActivity,
  useEndBreak,
  useIsTrackingSuspended,
  useStartBreak,
} from '../../hooks/useDuty';
import { getErrorMessage } from '../../utils/appError';

export function DutyActions(): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { dutyState, hasTripInProgress } = useDriverActivity();
  const isTrackingSuspended = useIsTrackingSuspended();
  const startBreak = useStartBreak();
  const endBreak = useEndBreak();
  const continueDuty = useContinueDuty();

  function runMutation(mutation: UseMutationResult<void, Error, void>): void {
    haptics.play('impact');
    mutation.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  if (dutyState === 'break' && !isTrackingSuspended) {
    return (
      <Button
        label="Resume"
        icon="play"
        hasDoubleTapGuard
        isLoading={endBreak.isPending}
        onPress={() => runMutation(endBreak)}
      />
    );
  }

  const errorCode = validateOnlineAndIdle(dutyState, hasTripInProgress);
  return (
    <View className="gap-2">
      {errorCode && <DisabledReason reason={ERROR_MESSAGES[errorCode]} />}
      <View className="flex-row gap-2.5">
        {isTrackingSuspended ? (
          <Button
            label="Continue duty"
            isLoading={continueDuty.isPending}
            onPress={() => runMutation(continueDuty)}
            className="flex-1"
          />
        ) : (
          <Button
            // The key remounts the button when it replaces Continue duty, which starts its guard.
            key="break"
            label="Break"
            icon="cafe"
            variant="tonal"
            hasDoubleTapGuard
            isDisabled={errorCode !== null}
            isLoading={startBreak.isPending}
            onPress={() => runMutation(startBreak)}
            className="flex-1"
          />
        )}
        <Button
          label="End duty"
          icon="power"
          variant="danger"
          hasDoubleTapGuard
          isDisabled={errorCode !== null}
          onPress={() => navigation.navigate('EndDuty')}
          className="flex-1"
        />
      </View>
    </View>
  );
}
