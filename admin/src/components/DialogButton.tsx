import type { ComponentProps, ReactElement } from 'react';
import { openDialog } from '../hooks/useDialog';
import { Button } from './Button';

export function DialogButton({
  dialog,
  ...props
}: ComponentProps<typeof Button> & { dialog: ReactElement }): ReactElement {
  return <Button aria-haspopup="dialog" onClick={() => openDialog(dialog)} {...props} />;
}
