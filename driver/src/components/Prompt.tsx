import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ScreenBody, ScreenFooter } from './Screen';

interface PromptProps extends ComponentProps<typeof EmptyState> {
  /** A card or banner directly above the buttons. */
  note?: ReactNode;
}

/** Explains why a flow cannot continue. `children` are its buttons, placed in thumb reach. */
export function Prompt({ note, children, ...stateProps }: PromptProps): ReactElement {
  return (
    <>
      <ScreenBody>
        <EmptyState {...stateProps} />
        {note}
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}
