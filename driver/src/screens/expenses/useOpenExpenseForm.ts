import type { Expense } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/Toast';
import { useCreateDraft } from '../../hooks/useExpenseDrafts';
import { getErrorMessage } from '../../utils/appError';

/** Returns a press handler that opens Scan bill, filled from `source` when one is given. */
export function useOpenExpenseForm(source?: Expense): () => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const createDraft = useCreateDraft();
  return () =>
    createDraft.mutate(source, {
      onSuccess: (draftId) => navigation.navigate('ScanExpense', { draftId }),
      onError: (error) => showToast(getErrorMessage(error)),
    });
}
