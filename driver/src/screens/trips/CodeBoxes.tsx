import { TRIP_CODE_LENGTH } from '@amberlane/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

function getBorderClass(index: number, digitCount: number): string {
  if (index < digitCount) return 'border-primary';
  return index === digitCount ? 'border-text' : 'border-border';
}

export function CodeBoxes({ code }: { code: string }): ReactElement {
  return (
    <View
      accessible
      role="status"
      aria-label={`${code.length} of ${TRIP_CODE_LENGTH} digits entered`}
      className="flex-row justify-center gap-3"
    >
      {Array.from({ length: TRIP_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-20 w-[70px] shrink items-center justify-center rounded-control border-2 bg-surface',
            getBorderClass(index, code.length),
          )}
        >
          <Text variant="figureSmall">{code[index]}</Text>
        </View>
      ))}
    </View>
  );
}
