import type { ReactElement } from 'react';
import { type Tone, TONES } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { ToneView } from './ToneView';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** The rounded square at the start of a row. */
export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  return (
    <ToneView tone={tone} className="size-11 items-center justify-center rounded-tile">
      <Icon name={icon} color={tone === 'neutral' ? 'text' : TONES[tone].foreground} />
    </ToneView>
  );
}
