import { useBeforeUnload } from 'react-router';

/** While `isEnabled`, the browser asks before it closes or reloads the tab. */
export function useUnloadWarning(isEnabled: boolean): void {
  useBeforeUnload((event) => {
    if (isEnabled) event.preventDefault();
  });
}
