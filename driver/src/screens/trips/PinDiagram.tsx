import { formatNumber, getDistanceM } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, Line, Pattern, Rect } from 'react-native-svg';
import type { TripMapProps } from '../../adapters/tripMap';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useColors } from '../../context/ThemeContext';
import { getDropPinOffset, type Point } from './pinLayout';

// The margins keep a pin and its label clear of the header buttons, the status bar and the sheet.
const PIN_MARGIN = { x: 108, y: 60 };
const ANCHOR_SIZE = 160;

const PINS = {
  pickup: { label: 'Pickup', icon: 'person', backgroundClass: 'bg-primary', color: 'onPrimary' },
  drop: { label: 'Drop', icon: 'flag', backgroundClass: 'bg-secondary', color: 'onSecondary' },
} as const;

interface PinDiagramProps extends TripMapProps {
  /** The height between the status bar and the sheet. */
  visibleHeight: number;
}

/** Shows the direction and distance from pickup to drop where map tiles are unavailable. */
export function PinDiagram({ pickup, drop, visibleHeight }: PinDiagramProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const center = { x: width / 2, y: insets.top + visibleHeight / 2 };
  const maxOffset = { x: width / 2 - PIN_MARGIN.x, y: visibleHeight / 2 - PIN_MARGIN.y };
  const offset = getDropPinOffset({ pickup, drop }, maxOffset);
  const pickupPoint = { x: center.x - offset.x, y: center.y - offset.y };
  const dropPoint = { x: center.x + offset.x, y: center.y + offset.y };
  const distanceText = `${formatNumber((getDistanceM(pickup, drop) / 1000).toFixed(1))} km apart`;

  return (
    <View accessible role="img" aria-label={`Pickup and drop are ${distanceText}`} className="flex-1 bg-map">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="dots" width={22} height={22} patternUnits="userSpaceOnUse">
            <Circle cx={11} cy={11} r={1.2} fill={colors.muted} fillOpacity={0.35} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
        <Line
          x1={pickupPoint.x}
          y1={pickupPoint.y}
          x2={dropPoint.x}
          y2={dropPoint.y}
          stroke={colors.text}
          strokeWidth={3}
          strokeDasharray="2 8"
          strokeLinecap="round"
        />
      </Svg>
      <Anchor point={center}>
        <View className="rounded-full bg-secondary px-2.5 py-[5px]">
          <Text variant="chip" color="onSecondary" allowFontScaling={false}>
            {distanceText}
          </Text>
        </View>
      </Anchor>
      <Pin kind="pickup" point={pickupPoint} isLabelAbove={offset.y > 0} />
      <Pin kind="drop" point={dropPoint} isLabelAbove={offset.y < 0} />
    </View>
  );
}

/** Centers `children` on `point`. */
function Anchor({ point, children }: PropsWithChildren<{ point: Point }>): ReactElement {
  const left = point.x - ANCHOR_SIZE / 2;
  const top = point.y - ANCHOR_SIZE / 2;
  return (
    <View
      className="absolute items-center justify-center"
      style={{ left, top, width: ANCHOR_SIZE, height: ANCHOR_SIZE }}
    >
      {children}
    </View>
  );
}

interface PinProps {
  kind: keyof typeof PINS;
  point: Point;
  isLabelAbove: boolean;
}

function Pin({ kind, point, isLabelAbove }: PinProps): ReactElement {
  const { label, icon, backgroundClass, color } = PINS[kind];
  return (
    <Anchor point={point}>
      <View
        className={clsx(
          'size-10 items-center justify-center rounded-full border-[3px] border-on-secondary',
          backgroundClass,
        )}
      >
        <Icon name={icon} size={17} color={color} />
      </View>
      <View className={clsx('absolute inset-x-0 items-center', isLabelAbove ? 'top-8' : 'bottom-8')}>
        <View className="rounded-full bg-surface px-2.5 py-1">
          <Text variant="chip" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      </View>
    </Anchor>
  );
}
