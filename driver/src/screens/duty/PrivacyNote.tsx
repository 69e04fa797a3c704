import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function PrivacyNote({ message }: { message: string }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name="shield-checkmark" size={24} color="primary" />
      <Text variant="notice" color="muted" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
