import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StackHeader } from '../../components/Header';
import { Text } from '../../components/Text';

const STEP_LABELS = ['Vehicle', 'Odometer', 'Selfie', 'Location'] as const;

interface WizardHeaderProps {
  stepLabel: (typeof STEP_LABELS)[number];
  trailing?: ReactNode;
}

export function WizardHeader({ stepLabel, trailing }: WizardHeaderProps): ReactElement {
  const stepIndex = STEP_LABELS.indexOf(stepLabel);
  return (
    <>
      <StackHeader title="Start duty" trailing={trailing} />
      <View
        accessible
        role="group"
        aria-label={`Step ${stepIndex + 1} of ${STEP_LABELS.length}: ${stepLabel}`}
        className="flex-row gap-1.5 px-gutter pb-4 pt-1.5"
      >
        {STEP_LABELS.map((label, index) => (
          <View key={label} className="flex-1 gap-1.5">
            <View className={clsx('h-[5px] rounded-full', index <= stepIndex ? 'bg-primary' : 'bg-border')} />
            <Text
              variant="chip"
              color={index === stepIndex ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
