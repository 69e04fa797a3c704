import { formatClipDuration, formatTime } from '@amberlane/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useSalon } from '../../hooks/useProfile';
import { useClipSending } from '../../hooks/useTalk';
import type { UnsentClip } from '../../services/talk/clipSender';

export function UnsentClipRow({ clip }: { clip: UnsentClip }): ReactElement {
  const { status, retrySend, discardClip } = useClipSending(clip);
  const { timeZone } = useSalon();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const description = `You, ${formatTime(clip.recordedAt, timeZone)} · ${formatClipDuration(clip.durationMs)}`;

  if (status?.state === 'sending') {
    const spinner = (
      <View className="-my-1 size-target items-center justify-center rounded-full bg-raised">
        <Spinner label="Sending" />
      </View>
    );
    return (
      <Card>
        <ListRow leading={spinner} title="Sending…" subtitle={description} />
      </Card>
    );
  }

  return (
    <Card className="flex-row items-center gap-2">
      <View accessible role="alert" className="flex-1">
        <Text variant="row" color="error">
          Not sent
        </Text>
        <Text variant="caption" color="muted">
          {status ? `${description}\n${status.message}` : description}
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label="Discard clip"
        variant="tonal"
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Button label="Retry" isCompact onPress={retrySend} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        icon="trash"
        title="Discard this clip?"
        message="It will be deleted from this phone without being sent."
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={discardClip}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
