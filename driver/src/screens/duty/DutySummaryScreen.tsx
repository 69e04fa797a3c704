import {
  formatDuration,
  formatKilometres,
  formatNumber,
  formatTime,
  getBreakDurationMs,
  getFirstName,
  getWorkedDurationMs,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { PlateBadge } from '../../components/PlateBadge';
import { Prompt } from '../../components/Prompt';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { StatRow } from '../../components/StatRow';
import { SuccessMark } from '../../components/SuccessConfirmation';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useDutySession } from '../../hooks/useDuty';
import { useNotices } from '../../hooks/useNotices';
import { useDriver, useSalon } from '../../hooks/useProfile';
import { usePendingEntryCount } from '../../hooks/useSyncStatus';
import type { RootScreenProps, RootStackParamList } from '../../navigation/types';
import { useHapticFeedback } from './useHapticFeedback';

export function DutySummaryScreen({ navigation, route }: RootScreenProps<'DutySummary'>): ReactElement {
  const isShortScreen = useIsShortScreen();
  const { fullName } = useDriver();
  const latestNotice = useNotices().at(-1);
  // The session reopens only when the server rejects the queued entry.
  const isRejected = useDutySession().data?.id === route.params.session.id;
  useHapticFeedback(isRejected ? 'error' : 'success', true);

  if (isRejected) {
    return (
      <Screen isDark>
        <Prompt
          icon="alert-circle"
          tone="error"
          title="Your duty is still open"
          message="Your location is not being shared. On Home, you can continue this duty or end it again."
          note={
            latestNotice && <Banner tone="error" title={latestNotice.title} detail={latestNotice.message} />
          }
        >
          <Button label="Back to Home" onPress={() => navigation.popTo('Tabs')} />
        </Prompt>
      </Screen>
    );
  }

  return (
    <Screen isDark>
      <ScreenBody className="justify-center pt-4">
        <View className="items-center gap-1 pb-3">
          {!isShortScreen && <SuccessMark />}
          <Text role="heading" variant="title" className="pt-3">
            Duty ended
          </Text>
          <Text color="muted" className="text-center">
            Thank you, {getFirstName(fullName)}.
          </Text>
        </View>
        <SummaryCard {...route.params} />
        <Banner tone="success" icon="shield-checkmark" title="Location sharing has stopped" />
        <DeliveryBanner />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Done" hasDoubleTapGuard onPress={() => navigation.popTo('Tabs')} />
      </ScreenFooter>
    </Screen>
  );
}

function SummaryCard({ session, tripCount }: RootStackParamList['DutySummary']): ReactElement {
  const { timeZone } = useSalon();
  const { startedAt, endedAt, startOdometerKm, endOdometerKm } = session;
  const endedAtMs = Date.parse(endedAt);
  return (
    <HeroCard className="gap-4">
      <View>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="muted">
            {formatTime(startedAt, timeZone)} – {formatTime(endedAt, timeZone)}
          </Text>
          <PlateBadge plate={session.vehicle.plate} />
        </View>
        <Text variant="figure" color="primary">
          {formatKilometres(endOdometerKm - startOdometerKm)}
        </Text>
        <Text variant="caption" color="muted">
          Odometer {formatNumber(startOdometerKm)} to {formatKilometres(endOdometerKm)}
        </Text>
      </View>
      <Divider />
      <StatRow
        stats={[
          { label: 'Worked', value: formatDuration(getWorkedDurationMs(session, endedAtMs)) },
          { label: 'Breaks', value: formatDuration(getBreakDurationMs(session, endedAtMs)) },
          { label: 'Trips', value: String(tripCount) },
        ]}
      />
    </HeroCard>
  );
}

function DeliveryBanner(): ReactElement {
  // End duty is the last entry of its session, so it is delivered when the outbox is empty.
  return usePendingEntryCount() > 0 ? (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title="Waiting to send"
      detail="Open the app when you have signal, to free the vehicle."
    />
  ) : (
    <Banner tone="neutral" icon="cloud-done" title="Sent to the office" />
  );
}
