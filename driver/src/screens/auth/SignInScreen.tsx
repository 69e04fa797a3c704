import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Screen, ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <View className="absolute -right-40 -top-44 size-96 rounded-full bg-decoration" />
      <View className="absolute -left-28 bottom-0 size-52 rounded-full bg-decoration" />
      <ScreenBody>
        <View className={clsx('grow', isShortScreen ? 'gap-4 pt-6' : 'gap-8 pt-16')}>
          <View className={isShortScreen ? 'gap-2' : 'gap-5'}>
            <Logo size={isShortScreen ? 56 : 72} />
            <View>
              <Text role="heading" variant="figure">
                Amberlane
              </Text>
              <Text color="muted">Sign in to start your day.</Text>
            </View>
          </View>
          <SignInForm />
        </View>
        <Text variant="caption" color="muted" className="text-center">
          {"Your salon creates your account.\nCan't sign in? Ask the office."}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
