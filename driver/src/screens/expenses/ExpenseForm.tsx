import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAdapters } from '../../context/ServicesContext';
import { useDiscardDraft } from '../../hooks/useExpenseDrafts';
import { useExpenseForm } from '../../hooks/useExpenseForm';
import type { ExpenseDraft } from '../../services/expenses/draftStore';
import { getRejection } from '../../utils/appError';
import { DraftPhoto } from './DraftPhoto';
import { ExpenseFields } from './ExpenseFields';

const NEW_EXPENSE_TEXT = {
  title: 'Scan bill',
  submit: 'Submit bill',
  success: 'Bill submitted',
  discardTitle: 'Discard this bill?',
  discardMessage: 'Its photo and details will be deleted from this phone.',
};

const EDIT_TEXT = {
  title: 'Edit bill',
  submit: 'Save changes',
  success: 'Changes saved',
  discardTitle: 'Discard your changes?',
  discardMessage: 'The bill stays as the office has it.',
};

interface ExpenseFormProps {
  draft: ExpenseDraft;
  onRetake(): void;
  onClose(): void;
}

export function ExpenseForm({ draft, onRetake, onClose }: ExpenseFormProps): ReactElement {
  const { haptics } = useAdapters();
  const showToast = useToast();
  const discardDraft = useDiscardDraft();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = draft.isEdit ? EDIT_TEXT : NEW_EXPENSE_TEXT;
  const form = useExpenseForm(draft, {
    onSuccess() {
      haptics.play('success');
      showToast(text.success);
      onClose();
    },
    onError(error) {
      haptics.play('error');
      if (getRejection(error)?.code !== 'expense_reviewed') return;
      showToast(error.message);
      onClose();
    },
  });
  const { error, isPending } = form.submission;

  return (
    <>
      <StackHeader
        title={text.title}
        trailing={
          <IconButton
            icon="trash-outline"
            label="Discard draft"
            isDisabled={isPending}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        }
      />
      <ScreenBody>
        <DraftPhoto
          draft={draft}
          isReading={form.isReadingPhoto}
          onRetake={isPending ? undefined : onRetake}
        />
        <ExpenseFields form={form} />
      </ScreenBody>
      <ScreenFooter>
        {error && (
          <RequestErrorBanner
            error={error}
            detail={
              draft.stage === 'submitted'
                ? 'The bill is saved on this phone. If you leave, it sends by itself later.'
                : null
            }
          />
        )}
        <Button
          label={error ? 'Retry' : text.submit}
          hasDoubleTapGuard
          isLoading={isPending}
          onPress={() => {
            Keyboard.dismiss();
            form.submitForm();
          }}
        />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        icon="trash"
        title={text.discardTitle}
        message={text.discardMessage}
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={() => discardDraft.mutate(draft.id, { onSuccess: () => onClose() })}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
