import type { ReactElement } from 'react';
import { create } from 'zustand';

export const useDialog = create<ReactElement | null>(() => null);

/** The layout renders the dialog, so its props and typed input survive a refetch that removes its opener. */
export function openDialog(dialog: ReactElement): void {
  useDialog.setState(dialog, true);
}

export function closeDialog(): void {
  useDialog.setState(null, true);
}
