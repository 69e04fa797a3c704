import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createNavigationTheme } from '../constants/themes';
import { AccountProvider, useAdapters } from '../context/ServicesContext';
import { useScheme } from '../context/ThemeContext';
import { useAuthState } from '../hooks/useAuth';
import { RestoreFailedScreen } from '../screens/auth/RestoreFailedScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DutySummaryScreen } from '../screens/duty/DutySummaryScreen';
import { EndDutyScreen } from '../screens/duty/EndDutyScreen';
import { StartDutyScreen } from '../screens/duty/StartDutyScreen';
import { ExpenseDetailScreen } from '../screens/expenses/ExpenseDetailScreen';
import { ScanExpenseScreen } from '../screens/expenses/ScanExpenseScreen';
import { TripCodeScreen } from '../screens/trips/TripCodeScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement | null {
  const { appLifecycle } = useAdapters();
  const auth = useAuthState();
  const isRestoring = auth.status === 'restoring';

  useEffect(() => {
    if (!isRestoring) appLifecycle.hideSplashScreen();
  }, [appLifecycle, isRestoring]);

  if (isRestoring) return null;

  if (auth.status !== 'signed_in') {
    return (
      <RootStack>
        {auth.status === 'signed_out' ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : (
          <Stack.Screen name="RestoreFailed" component={RestoreFailedScreen} />
        )}
      </RootStack>
    );
  }

  return (
    <AccountProvider key={auth.account.driverId} account={auth.account}>
      {/* Portal content sees only the contexts above its host, so this host gives it the account. */}
      <Portal.Host>
        <RootStack>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="StartDuty" component={StartDutyScreen} />
          <Stack.Screen name="EndDuty" component={EndDutyScreen} />
          <Stack.Screen name="DutySummary" component={DutySummaryScreen} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen name="TripCode" component={TripCodeScreen} />
          <Stack.Screen name="ScanExpense" component={ScanExpenseScreen} />
          <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
        </RootStack>
      </Portal.Host>
    </AccountProvider>
  );
}

function RootStack({ children }: PropsWithChildren): ReactElement {
  const scheme = useScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
