import {
  DOCUMENT_TYPE_LABELS,
  type DriverDocument,
  formatDate,
  getDocumentValidity,
} from '@amberlane/contracts';
import type { AdminDriver } from '@amberlane/contracts/admin';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DialogButton } from '../../components/DialogButton';
import { RemoveDialog } from '../../components/RemoveDialog';
import { useClock } from '../../hooks/useClock';
import { openDialog } from '../../hooks/useDialog';
import { deleteDocument } from '../../services/mutations';
import { DocumentDialog } from './DocumentDialog';

const VALIDITY_CHIPS = {
  valid: <Chip tone="success">Valid</Chip>,
  expiring: <Chip tone="warning">Expires soon</Chip>,
  expired: <Chip tone="error">Expired</Chip>,
};

function DocumentRow({ document }: { document: DriverDocument }): ReactElement {
  const { today } = useClock();
  const label = DOCUMENT_TYPE_LABELS[document.type];
  const removeDialog = (
    <RemoveDialog
      title="Remove this document?"
      description={`${label} ${document.number} also disappears from the driver's phone.`}
      successMessage="Document removed"
      onSubmit={() => deleteDocument(document.id)}
    />
  );

  return (
    <li className="flex flex-wrap items-center justify-end gap-x-3 py-2.5">
      <div className="flex-1 basis-48 wrap-anywhere">
        <p className="font-bold">{label}</p>
        <p className="text-caption text-muted">
          {document.number} · until {formatDate(document.expiry)}
        </p>
      </div>
      <div className="-mr-2 flex items-center *:first:mr-3">
        {VALIDITY_CHIPS[getDocumentValidity(document.expiry, today).status]}
        <IconButton
          label={`Update ${label.toLowerCase()}`}
          icon={Pencil}
          onClick={() => openDialog(<DocumentDialog driverId={document.driverId} document={document} />)}
        />
        <IconButton
          label={`Remove ${label.toLowerCase()}`}
          icon={Trash2}
          onClick={() => openDialog(removeDialog)}
        />
      </div>
    </li>
  );
}

export function DocumentsCard({ driver }: { driver: AdminDriver }): ReactElement {
  return (
    <Card
      title="Documents"
      actions={
        <DialogButton size="small" icon={Plus} dialog={<DocumentDialog driverId={driver.id} />}>
          Add document
        </DialogButton>
      }
    >
      {driver.documents.length === 0 ? (
        <p className="text-muted">
          No documents yet. Add the driving licence to be reminded before it expires.
        </p>
      ) : (
        <ul className="-my-2.5 divide-y divide-border">
          {driver.documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </ul>
      )}
    </Card>
  );
}
