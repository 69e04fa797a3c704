import type { Expense } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ScreenFooter } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useDeleteExpense } from '../../hooks/useExpenses';
import { getErrorMessage } from '../../utils/appError';
import { useOpenExpenseForm } from './useOpenExpenseForm';

/** Stays mounted without an `expense`, so that a deletion can still close the screen. */
export function ExpenseActions({ expense }: { expense: Expense | undefined }): ReactElement | null {
  const navigation = useNavigation();
  const showToast = useToast();
  const openForm = useOpenExpenseForm(expense);
  const deletion = useDeleteExpense();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteExpense(expenseId: string): void {
    deletion.mutate(expenseId, {
      onSuccess() {
        showToast('Bill deleted');
        navigation.goBack();
      },
      onError: (error) => showToast(`Not deleted. ${getErrorMessage(error)}`),
      onSettled: () => setIsConfirmingDelete(false),
    });
  }

  if (!expense || expense.status === 'approved') return null;
  if (expense.status === 'rejected') {
    return (
      <ScreenFooter>
        <Button label="Submit again" icon="refresh" onPress={openForm} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <View className="flex-row gap-2.5">
        <Button
          label="Delete"
          icon="trash-outline"
          variant="danger"
          className="flex-1"
          onPress={() => setIsConfirmingDelete(true)}
        />
        <Button label="Edit" icon="create-outline" className="flex-1" onPress={openForm} />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        isDestructive
        isLoading={deletion.isPending}
        icon="trash"
        title="Delete this bill?"
        message="The office will no longer see it. This cannot be undone."
        confirmLabel="Delete bill"
        cancelLabel="Keep"
        onConfirm={() => deleteExpense(expense.id)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </ScreenFooter>
  );
}
