import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement {
  return (
    <IconButton
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      variant={isOn ? 'primary' : 'outlined'}
      onPress={() => onChange(!isOn)}
    />
  );
}
