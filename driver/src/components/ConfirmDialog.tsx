import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { ThemeScope, useScheme } from '../context/ThemeContext';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and prevents dismissal. */
  isLoading?: boolean;
  onConfirm(): void;
  /** Also called for a press on the backdrop and for Android's back button. */
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  // A portal renders outside the caller's ThemeScope, so the scheme is applied again inside it.
  const scheme = useScheme();
  return (
    <Portal>
      <Dialog visible={isVisible} dismissable={!isLoading} onDismiss={onCancel}>
        <Dialog.Content>
          <ThemeScope scheme={scheme}>
            <View role="alertdialog" aria-label={title} className="gap-4">
              <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
              <View className="gap-1.5">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Text color="muted">{message}</Text>
              </View>
              <View className="gap-2 pt-1">
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  hasDoubleTapGuard
                  isLoading={isLoading}
                  onPress={onConfirm}
                />
                <Button label={cancelLabel} variant="tonal" isDisabled={isLoading} onPress={onCancel} />
              </View>
            </View>
          </ThemeScope>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}
