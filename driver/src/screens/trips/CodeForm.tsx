import {
  ERROR_MESSAGES,
  formatCount,
  MAX_CODE_ATTEMPT_COUNT,
  type Trip,
  TRIP_CODE_LENGTH,
  type TripAction,
  tripCodeRequestSchema,
} from '@amberlane/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Avatar } from '../../components/Avatar';
import { ErrorPill } from '../../components/ErrorPill';
import { Keypad } from '../../components/Keypad';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useAdapters } from '../../context/ServicesContext';
import { getErrorMessage } from '../../utils/appError';
import { CodeBoxes } from './CodeBoxes';
import { useShake } from './useShake';

function formatRemainingAttempts(failedAttemptCount: number): string {
  return `${formatCount(MAX_CODE_ATTEMPT_COUNT - failedAttemptCount, 'try', 'tries')} left.`;
}

interface CodeFormProps {
  trip: Trip;
  action: TripAction;
  /** Resolves to whether `code` is correct. */
  onSubmit(code: string): Promise<boolean>;
}

/** Submits on the last digit. A wrong code shakes the boxes and clears them. */
export function CodeForm({ trip, action, onSubmit }: CodeFormProps): ReactElement {
  const { haptics } = useAdapters();
  const isShortScreen = useIsShortScreen();
  const { shakeStyle, startShake } = useShake();
  const { control, formState, handleSubmit, resetField, setError } = useForm({
    resolver: zodResolver(tripCodeRequestSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { code: '' },
  });
  const { field } = useController({ control, name: 'code' });
  const errorMessage = formState.errors.root?.message;

  function rejectCode(message: string): void {
    haptics.play('error');
    startShake();
    resetField('code');
    setError('root', { message });
  }

  const submitForm = handleSubmit(async ({ code }) => {
    try {
      if (await onSubmit(code)) haptics.play('success');
      else rejectCode(`${ERROR_MESSAGES.wrong_code} ${formatRemainingAttempts(trip.codeAttempts + 1)}`);
    } catch (error) {
      rejectCode(getErrorMessage(error));
    }
  });

  function changeCode(code: string): void {
    field.onChange(code);
    if (code.length === TRIP_CODE_LENGTH) void submitForm();
  }

  return (
    <>
      <ScreenBody className="justify-center">
        <View className="items-center gap-4 pb-3">
          {!isShortScreen && <Avatar name={trip.passengerName} tone="primary" size="large" />}
          <Text role="heading" variant="title" className="text-center">
            {`Ask ${trip.passengerName} for\nthe ${action} code`}
          </Text>
        </View>
        <Animated.View style={shakeStyle}>
          <CodeBoxes code={field.value} />
        </Animated.View>
        <View className="min-h-11 justify-center">
          {errorMessage && <ErrorPill message={errorMessage} />}
          {!errorMessage && !formState.isSubmitting && trip.codeAttempts > 0 && (
            <Text color="muted" className="text-center">
              {formatRemainingAttempts(trip.codeAttempts)}
            </Text>
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Keypad
          value={field.value}
          maxLength={TRIP_CODE_LENGTH}
          isDisabled={formState.isSubmitting}
          onChange={changeCode}
        />
      </ScreenFooter>
    </>
  );
}
