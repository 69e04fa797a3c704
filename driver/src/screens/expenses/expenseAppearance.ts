import { EXPENSE_STATUS_LABELS, type ExpenseStatus, type ExpenseType } from '@amberlane/contracts';
import type { IconName } from '../../components/Icon';
import type { StatusChipProps } from '../../components/StatusChip';
import type { Tone } from '../../constants/tokens';

export const EXPENSE_TYPE_TILES: Record<ExpenseType, { icon: IconName; tone: Tone }> = {
  fuel: { icon: 'water', tone: 'warning' },
  parking: { icon: 'car', tone: 'info' },
  toll: { icon: 'ticket', tone: 'neutral' },
};

export const EXPENSE_STATUS_CHIPS: Record<ExpenseStatus, StatusChipProps> = {
  submitted: { label: EXPENSE_STATUS_LABELS.submitted, icon: 'time', tone: 'info' },
  approved: { label: EXPENSE_STATUS_LABELS.approved, icon: 'checkmark-circle', tone: 'success' },
  rejected: { label: EXPENSE_STATUS_LABELS.rejected, icon: 'close-circle', tone: 'error' },
};
