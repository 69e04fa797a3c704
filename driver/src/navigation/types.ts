import type { DutySession, TripAction, TripScope } from '@amberlane/contracts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Trips: { scope: TripScope } | undefined;
  Talk: undefined;
  Expenses: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  RestoreFailed: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TripDetail: { tripId: string };
  TripCode: { tripId: string; action: TripAction };
  StartDuty: undefined;
  EndDuty: undefined;
  DutySummary: { session: DutySession & { endOdometerKm: number; endedAt: string }; tripCount: number };
  ScanExpense: { draftId: string };
  ExpenseDetail: { expenseId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

// Types useNavigation() without a type argument.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
