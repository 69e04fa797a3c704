import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '../constants/logo';
import { BRAND_COLORS } from '../constants/tokens';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={BRAND_COLORS.gold} />
      <Path d={LOGO.roadPath} fill={BRAND_COLORS.navy} fillRule="evenodd" />
    </Svg>
  );
}
