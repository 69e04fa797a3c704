import type { ReactElement } from 'react';
import { type Tone, TONES } from '../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ToneView } from './ToneView';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const color = TONES[tone].foreground;
  return (
    <ToneView tone={tone} className="shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-[5px]">
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </ToneView>
  );
}
