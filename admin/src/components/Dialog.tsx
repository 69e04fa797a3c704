import { clsx } from 'clsx';
import { X } from 'lucide-react';
import {
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';
import { IconButton } from './Button';

const WIDTH_CLASSES = { narrow: 'w-104', regular: 'w-132', wide: 'w-272' };

export interface DialogProps {
  title: string;
  description?: ReactNode;
  width?: keyof typeof WIDTH_CLASSES;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  description,
  width = 'regular',
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const descriptionId = useId();

  // A layout effect closes the dialog while it is still in the document, which restores the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestClose(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      aria-describedby={descriptionId}
      onCancel={requestClose}
      // Browsers ignore preventDefault on a second cancel event in a row, but not on its key press.
      onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
      className={clsx(
        'm-auto max-h-[calc(100dvh-1.5rem)] max-w-[calc(100vw-1.5rem)] flex-col overflow-hidden rounded-hero border border-border bg-surface text-text shadow-2xl backdrop:bg-backdrop open:flex motion-safe:transition motion-safe:duration-200 starting:translate-y-2 starting:opacity-0',
        WIDTH_CLASSES[width],
      )}
    >
      <div className="px-6 pt-6 pb-3 wrap-anywhere">
        <h2 className="pr-10 text-xl font-extrabold tracking-tight">{title}</h2>
        <p id={descriptionId} className="mt-1 text-muted empty:hidden">
          {description}
        </p>
      </div>
      {children}
      <div className="absolute top-3.5 right-3.5">
        <IconButton label="Close" icon={X} onClick={onClose} />
      </div>
    </dialog>
  );
}
