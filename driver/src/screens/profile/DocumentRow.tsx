import {
  DOCUMENT_TYPE_LABELS,
  type DocumentType,
  type DocumentValidity,
  type DriverDocument,
  formatCount,
  formatDate,
  getDocumentValidity,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { useToday } from '../../hooks/useClock';

const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  license: 'card',
  id: 'id-card',
  visa: 'document-text',
  other: 'document',
};

function getValidityChip({ status, remainingDayCount }: DocumentValidity): StatusChipProps {
  if (status === 'valid') return { tone: 'success', label: 'Valid' };
  if (status === 'expired') return { tone: 'error', label: 'Expired' };
  return {
    tone: 'warning',
    label: remainingDayCount === 0 ? 'Last day' : `${formatCount(remainingDayCount, 'day')} left`,
  };
}

export function DocumentRow({ document }: { document: DriverDocument }): ReactElement {
  const validity = getDocumentValidity(document.expiry, useToday());
  return (
    <ListRow
      leading={<IconTile icon={DOCUMENT_ICONS[document.type]} />}
      title={DOCUMENT_TYPE_LABELS[document.type]}
      subtitle={`${document.number}\nExpiry ${formatDate(document.expiry)}`}
      trailing={<StatusChip {...getValidityChip(validity)} />}
    />
  );
}
