import type { ReactElement } from 'react';
import { useSalon } from '../hooks/useProfile';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import type { DoubleTapGuardProps } from './useDoubleTapGuard';
import { useOpenLink } from './useOpenLink';

export function useCallOffice(officePhone: string): () => void {
  return useOpenLink(
    (links) => links.dialPhoneNumber(officePhone),
    `This phone could not start the call. The office's number is ${officePhone}.`,
  );
}

type CallOfficeButtonProps = Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'hasDoubleTapGuard' | 'className'>
>;

export function CallOfficeButton({
  label = 'Call office',
  ...buttonProps
}: CallOfficeButtonProps): ReactElement {
  const callOffice = useCallOffice(useSalon().officePhone);
  return <Button icon="call" label={label} onPress={callOffice} {...buttonProps} />;
}

export function CallOfficeIconButton(props: DoubleTapGuardProps): ReactElement {
  const callOffice = useCallOffice(useSalon().officePhone);
  return <IconButton icon="call-outline" label="Call the office" onPress={callOffice} {...props} />;
}
