import { loginRequestSchema } from '@amberlane/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCallOffice } from '../../components/CallOfficeButton';
import { IconButton } from '../../components/IconButton';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../context/ServicesContext';
import { useAuthState, useSignIn } from '../../hooks/useAuth';
import { getRejection, isConnectionError } from '../../utils/appError';

export function SignInForm(): ReactElement {
  const { haptics } = useAdapters();
  const auth = useAuthState();
  const signIn = useSignIn();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const isTokenRejected = auth.status === 'signed_out' && auth.isTokenRejected;

  const submitForm = handleSubmit((request) => {
    // The keyboard would cover the result on a small phone.
    Keyboard.dismiss();
    signIn.mutate(request, { onError: () => haptics.play('error') });
  });

  return (
    <View className="gap-2.5">
      <Controller
        control={control}
        name="identifier"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Phone number or staff ID"
            icon="person-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Password"
            icon="lock-closed-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            secureTextEntry={!isPasswordVisible}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
            trailing={
              <IconButton
                variant="plain"
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={isPasswordVisible ? 'Hide password' : 'Show password'}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
      />
      <View className="gap-3 pt-3.5">
        <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
        {signIn.error && <SignInError error={signIn.error} />}
        {signIn.isIdle && isTokenRejected && (
          <Banner
            tone="info"
            icon="information-circle"
            title="You were signed out"
            detail="Sign in again. Anything unsent is kept."
          />
        )}
      </View>
    </View>
  );
}

function SignInError({ error }: { error: Error }): ReactElement {
  const officePhone = getRejection(error)?.officePhone;
  if (officePhone) return <ContactOfficeBanner message={error.message} officePhone={officePhone} />;
  return (
    <RequestErrorBanner
      error={error}
      detail={isConnectionError(error) ? 'Find some signal, then sign in again.' : null}
    />
  );
}

function ContactOfficeBanner({
  message,
  officePhone,
}: {
  message: string;
  officePhone: string;
}): ReactElement {
  const callOffice = useCallOffice(officePhone);
  return <Banner tone="error" title={message} action={{ label: 'Call office', onPress: callOffice }} />;
}
