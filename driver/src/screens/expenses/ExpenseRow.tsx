import {
  type Expense,
  EXPENSE_TYPE_LABELS,
  type ExpenseType,
  formatMoney,
  formatRelativeDate,
  parseAmount,
} from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import type { ExpenseDraft } from '../../services/expenses/draftStore';
import { EXPENSE_STATUS_CHIPS, EXPENSE_TYPE_TILES } from './expenseAppearance';

export function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowCard
      type={expense.type}
      subtitle={formatRelativeDate(expense.billDate, useToday())}
      amountText={formatMoney(expense.amount, expense.currency)}
      chip={EXPENSE_STATUS_CHIPS[expense.status]}
      isUnread={expense.isUnread}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    />
  );
}

export function DraftRow({ draft }: { draft: ExpenseDraft }): ReactElement {
  const navigation = useNavigation();
  const { currency } = useSalon();
  const parsedAmount = parseAmount(draft.values.amount);
  const unfinishedText = draft.isEdit ? 'Tap to finish your edit' : 'Tap to finish';
  return (
    <RowCard
      type={draft.values.type}
      subtitle={draft.stage === 'submitted' ? 'Waiting for signal' : unfinishedText}
      amountText={'amount' in parsedAmount ? formatMoney(parsedAmount.amount, currency) : null}
      chip={{ label: 'Not sent', icon: 'cloud-offline', tone: 'warning' }}
      onPress={() => navigation.navigate('ScanExpense', { draftId: draft.id })}
    />
  );
}

interface RowCardProps {
  type: ExpenseType | null;
  subtitle: string;
  amountText: string | null;
  chip: StatusChipProps;
  isUnread?: boolean;
  onPress(): void;
}

function RowCard({ type, subtitle, amountText, chip, isUnread, onPress }: RowCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      {type ? <IconTile {...EXPENSE_TYPE_TILES[type]} /> : <IconTile icon="receipt" />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="row">{type ? EXPENSE_TYPE_LABELS[type] : 'Bill'}</Text>
          {isUnread && <StatusChip tone="primary" label="New" />}
        </View>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      <View className="-my-1 items-end gap-0.5">
        {amountText ? <Text variant="row">{amountText}</Text> : null}
        <StatusChip {...chip} />
      </View>
    </Card>
  );
}
