import {
  DOCUMENT_TYPE_LABELS,
  DOCUMENT_TYPES,
  DOCUMENT_WARNING_DAYS,
  type DriverDocument,
} from '@amberlane/contracts';
import { documentDetailsSchema } from '@amberlane/contracts/admin';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Fields';
import { FormDialog } from '../../components/FormDialog';
import { createDocument, updateDocument } from '../../services/mutations';
import { dateInputSchema } from '../../utils/inputSchemas';

const formSchema = documentDetailsSchema.extend({ expiry: dateInputSchema });

/** Edits `document`, or adds a document when it is omitted. */
export function DocumentDialog({
  driverId,
  document,
}: {
  driverId: string;
  document?: DriverDocument;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: document ?? { type: 'license' as const, number: '', expiry: '' },
  });

  return (
    <FormDialog
      form={form}
      title={document ? 'Update document' : 'Add document'}
      description={`You and the driver are reminded ${DOCUMENT_WARNING_DAYS} days before it expires.`}
      submitLabel="Save document"
      successMessage="Document saved"
      onSubmit={(details) =>
        document ? updateDocument(document.id, details) : createDocument(driverId, details)
      }
    >
      <SelectField control={form.control} name="type" label="Type">
        {DOCUMENT_TYPES.map((type) => (
          <option key={type} value={type}>
            {DOCUMENT_TYPE_LABELS[type]}
          </option>
        ))}
      </SelectField>
      <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
        <TextField control={form.control} name="number" label="Number" />
        <TextField control={form.control} name="expiry" label="Expiry date" type="date" />
      </div>
    </FormDialog>
  );
}
