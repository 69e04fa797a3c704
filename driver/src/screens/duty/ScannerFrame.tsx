import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LiveRegion } from '../../components/LiveRegion';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useColors } from '../../context/ThemeContext';

const CORNERS_PATH = [
  'M3 56V35A32 32 0 0 1 35 3H56',
  'M184 3H205A32 32 0 0 1 237 35V56',
  'M237 184V205A32 32 0 0 1 205 237H184',
  'M56 237H35A32 32 0 0 1 3 205V184',
].join('');

interface ScannerFrameProps extends PropsWithChildren {
  isChecking: boolean;
  isRejected: boolean;
}

/** Fills the remaining height with the camera preview in `children`, and draws the target over it. */
export function ScannerFrame({ isChecking, isRejected, children }: ScannerFrameProps): ReactElement {
  const colors = useColors();
  return (
    <View className="min-h-44 grow overflow-hidden rounded-hero bg-surface">
      {children}
      <View className="absolute inset-0 items-center justify-center p-5">
        <View aria-hidden className="max-h-60 w-60 flex-1">
          <Svg width="100%" height="100%" viewBox="0 0 240 240">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={isRejected ? colors.error : colors.primary}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {isChecking && (
          <LiveRegion
            announcement="Checking vehicle"
            className="absolute bottom-4 flex-row items-center gap-2.5 rounded-full bg-background px-4 py-3"
          >
            <Spinner size={18} />
            <Text variant="noticeStrong">Checking vehicle…</Text>
          </LiveRegion>
        )}
      </View>
    </View>
  );
}
