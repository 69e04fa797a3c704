import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="muted" className="pt-2">
      {title}
    </Text>
  );
}
