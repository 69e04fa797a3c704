import { ERROR_MESSAGES, formatCount } from '@amberlane/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DisabledReason } from '../../components/DisabledReason';
import type { IconName } from '../../components/Icon';
import { useToast } from '../../components/Toast';
import { useSignOut } from '../../hooks/useAuth';
import { useDutyState } from '../../hooks/useDuty';
import { useUnsentDrafts } from '../../hooks/useExpenseDrafts';
import { usePendingEntryCount } from '../../hooks/useSyncStatus';
import { useUnsentClips } from '../../hooks/useTalk';
import { useUnsentPointCount } from '../../hooks/useTracking';
import { getErrorMessage } from '../../utils/appError';

/** Returns a list such as "2 changes, 14 location points", or null when everything has been sent. */
function useUnsentSummary(): string | null {
  const unsentItems = [
    { count: usePendingEntryCount(), noun: 'change' },
    { count: useUnsentDrafts().length, noun: 'bill' },
    { count: useUnsentClips().length, noun: 'clip' },
    { count: useUnsentPointCount(), noun: 'location point' },
  ].filter(({ count }) => count > 0);
  return unsentItems.map(({ count, noun }) => formatCount(count, noun)).join(', ') || null;
}

function getDialogContent(unsentSummary: string | null): { icon: IconName; title: string; message: string } {
  if (unsentSummary === null) {
    return {
      icon: 'log-out',
      title: 'Sign out?',
      message: 'You will need your password and a connection to sign in again.',
    };
  }
  return {
    icon: 'cloud-offline',
    title: 'Sign out with unsent changes?',
    message: `Not sent yet: ${unsentSummary}. Everything stays on this phone, ready to send when you sign in here again.`,
  };
}

export function SignOutButton(): ReactElement {
  const isOnDuty = useDutyState() !== 'off_duty';
  const unsentSummary = useUnsentSummary();
  const signOut = useSignOut();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  return (
    <View className="gap-2 pt-2">
      {isOnDuty && <DisabledReason reason={ERROR_MESSAGES.still_on_duty} />}
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="danger"
        isDisabled={isOnDuty}
        isLoading={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        {...getDialogContent(unsentSummary)}
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
