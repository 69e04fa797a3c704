import { clsx } from 'clsx';
import { ImageOff } from 'lucide-react';
import { type ReactElement, useEffect, useRef } from 'react';
import { useMedia } from '../hooks/useMedia';
import { Button } from './Button';

interface PhotoProps {
  mediaUrl: string;
  alt: string;
  /** Sets the size and `object-fit`. */
  className: string;
}

/** Links to the photo at full size. */
export function Photo({ mediaUrl, alt, className }: PhotoProps): ReactElement {
  const { data: blob, isError, refetch } = useMedia(mediaUrl);
  const linkRef = useRef<HTMLAnchorElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const frameClasses = clsx('relative overflow-hidden rounded-control bg-raised', className);

  useEffect(() => {
    if (!blob || !linkRef.current || !imageRef.current) return;
    const objectUrl = URL.createObjectURL(blob);
    linkRef.current.href = objectUrl;
    imageRef.current.src = objectUrl;
    return () => URL.revokeObjectURL(objectUrl);
  }, [blob]);

  if (blob) {
    return (
      <a
        ref={linkRef}
        target="_blank"
        title="Open at full size"
        className={clsx('block cursor-zoom-in', frameClasses)}
      >
        <img ref={imageRef} alt={alt} className="absolute size-full [object-fit:inherit]" />
      </a>
    );
  }
  if (!isError)
    return (
      <div role="status" aria-label="Loading" className={clsx('motion-safe:animate-pulse', frameClasses)} />
    );
  return (
    <div
      className={clsx(
        'flex flex-col items-center justify-center gap-2 p-2 text-center text-caption text-muted',
        frameClasses,
      )}
    >
      <ImageOff className="size-5 shrink-0" />
      The photo didn't load
      <Button size="small" onClick={() => refetch()}>
        Retry
      </Button>
    </div>
  );
}
