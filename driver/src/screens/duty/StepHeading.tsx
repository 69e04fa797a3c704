import type { ReactElement } from 'react';
import { LiveRegion } from '../../components/LiveRegion';
import { Text } from '../../components/Text';
import { useIsShortScreen } from '../../components/useIsShortScreen';

export interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <LiveRegion announcement={`${title}. ${message}`} className="gap-0.5 pb-1">
      <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </LiveRegion>
  );
}
