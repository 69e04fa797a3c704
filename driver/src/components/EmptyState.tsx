import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneView } from './ToneView';
import { useIsShortScreen } from './useIsShortScreen';

const TILE_STYLE = { transform: [{ rotate: '-6deg' }] };

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centered illustration and explanation that fills a ScreenBody or list. `children` are its buttons. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-3">
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          isShortScreen ? 'size-28' : 'size-36',
          tone === 'primary' ? 'bg-primary-tint' : 'bg-surface',
        )}
      >
        <ToneView
          tone={tone}
          style={TILE_STYLE}
          className={clsx('items-center justify-center rounded-card', isShortScreen ? 'size-16' : 'size-20')}
        >
          <Icon name={icon} size={isShortScreen ? 32 : 40} color={TONES[tone].foreground} />
        </ToneView>
      </View>
      <View className="w-full max-w-72 gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children && <View className="w-full max-w-72 gap-2.5">{children}</View>}
    </View>
  );
}
