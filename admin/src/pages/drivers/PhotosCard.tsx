import { type AdminDriver, MAX_ENROLMENT_PHOTO_COUNT } from '@amberlane/contracts/admin';
import { ImagePlus, ScanFace, Trash2 } from 'lucide-react';
import { type ChangeEvent, type ReactElement, useRef } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { RemoveDialog } from '../../components/RemoveDialog';
import { openDialog } from '../../hooks/useDialog';
import { usePhotoUpload } from '../../hooks/useDrivers';
import { deleteEnrolmentPhoto } from '../../services/mutations';

function confirmRemoval(photoId: string): void {
  openDialog(
    <RemoveDialog
      title="Remove this photo?"
      description="Selfies will no longer be compared with it."
      successMessage="Photo removed"
      onSubmit={() => deleteEnrolmentPhoto(photoId)}
    />,
  );
}

export function PhotosCard({ driver }: { driver: AdminDriver }): ReactElement {
  const upload = usePhotoUpload(driver.id);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const photos = driver.enrolmentPhotos;
  const freeSlotCount = MAX_ENROLMENT_PHOTO_COUNT - photos.length;

  function uploadFile({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) upload.mutate(target.files[0]);
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  return (
    <Card
      title="Staff photos"
      actions={
        freeSlotCount > 0 && (
          <Button
            size="small"
            variant={photos.length === 0 ? 'primary' : 'outline'}
            icon={ImagePlus}
            isBusy={upload.isPending}
            onClick={() => fileInputRef.current?.click()}
          >
            Add photo
          </Button>
        )
      }
    >
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={uploadFile}
      />
      <div className="grid grid-cols-3 gap-3">
        {photos.map(({ id, url }, index) => (
          <div key={id} className="relative">
            <Photo mediaUrl={url} alt={`Staff photo ${index + 1}`} className="aspect-square object-cover" />
            <div className="absolute right-1.5 bottom-1.5 flex">
              <IconButton
                variant="outline"
                label={`Remove photo ${index + 1}`}
                icon={Trash2}
                onClick={() => confirmRemoval(id)}
              />
            </div>
          </div>
        ))}
        {Array.from({ length: freeSlotCount }, (_, index) => (
          <div
            key={index}
            className="grid aspect-square place-items-center rounded-control border-2 border-dashed border-border text-muted/40"
          >
            <ScanFace className="size-8" />
          </div>
        ))}
      </div>
      {upload.error && <Notice tone="error">{upload.error.message}</Notice>}
      {photos.length === 0 && !upload.error && (
        <Notice role="note" tone="warning">
          Until there is a photo, you must approve each selfie before duty can start.
        </Notice>
      )}
      <p className="text-caption text-muted">
        The face check compares each selfie with these. Use a clear, front-facing photo of the driver alone.
      </p>
    </Card>
  );
}
