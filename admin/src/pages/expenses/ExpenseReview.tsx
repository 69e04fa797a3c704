import { ERROR_MESSAGES, EXPENSE_TYPE_LABELS, formatDate, formatMoney } from '@amberlane/contracts';
import type { AdminExpense } from '@amberlane/contracts/admin';
import { Check, Copy, X } from 'lucide-react';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { toast } from 'sonner';
import { Button } from '../../components/Button';
import { DetailList } from '../../components/DetailList';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { OverrideDialog } from '../../components/OverrideDialog';
import { Photo } from '../../components/Photo';
import { ExpenseChip } from '../../components/StatusChips';
import { useClock } from '../../hooks/useClock';
import { useExpenseDecision } from '../../hooks/useExpenses';

interface ExpenseReviewProps {
  expense: AdminExpense;
  /** The list's current version of `expense`, or undefined once it has left the list. */
  latestExpense?: AdminExpense;
  onShowLatest(): void;
  onShowNext(): void;
}

function DecisionControls({
  expense,
  latestExpense,
  onShowLatest,
  onShowNext,
}: ExpenseReviewProps): ReactElement {
  const amountText = formatMoney(expense.amount, expense.currency);
  const decision = useExpenseDecision(expense, (status) => {
    if (status === 'approved') toast.success(`${amountText} approved`);
    onShowNext();
  });

  function approveExpense({ detail: clickCount }: MouseEvent): void {
    // The second click of a double click would approve the next bill unseen.
    if (clickCount <= 1) decision.mutate({ status: 'approved', reason: '' });
  }

  if (!latestExpense && !decision.isPending) {
    return (
      <>
        <Notice tone="warning">
          This bill is no longer waiting. The driver deleted it, or someone has decided on it.
        </Notice>
        <Button size="large" onClick={onShowNext}>
          Continue
        </Button>
      </>
    );
  }
  if (latestExpense && latestExpense.editedAt !== expense.editedAt) {
    return (
      <>
        <Notice tone="warning">{ERROR_MESSAGES.expense_edited}</Notice>
        <Button size="large" onClick={onShowLatest}>
          Show new figures
        </Button>
      </>
    );
  }

  const rejectDialog = (
    <OverrideDialog
      title={`Reject ${amountText}?`}
      description={`${expense.driverName} sees your reason and can submit the bill again.`}
      submitLabel="Reject bill"
      successMessage={`${amountText} rejected`}
      isDestructive
      suggestedReasons={['Photo is not readable', 'Amount does not match', 'Duplicate']}
      onSubmit={({ reason }) => decision.mutateAsync({ status: 'rejected', reason })}
    />
  );
  return (
    <>
      {decision.error && <Notice tone="error">{decision.error.message}</Notice>}
      <div className="grid grid-cols-2 gap-2">
        <DialogButton size="large" variant="dangerOutline" icon={X} dialog={rejectDialog}>
          Reject
        </DialogButton>
        <Button
          size="large"
          variant="primary"
          icon={Check}
          isBusy={decision.isPending}
          onClick={approveExpense}
        >
          Approve
        </Button>
      </div>
    </>
  );
}

function DuplicateWarning({ duplicates }: { duplicates: AdminExpense['possibleDuplicates'] }): ReactNode {
  if (duplicates.length === 0) return null;
  return (
    <Notice role="note" tone="warning" icon={Copy}>
      <strong>Possible duplicate.</strong> Same driver, type, date and amount as:
      <ul className="mt-2 flex flex-wrap gap-3">
        {duplicates.map(({ id, photoUrl, status }) => (
          <li key={id} className="flex items-center gap-2">
            <Photo mediaUrl={photoUrl} alt="The similar bill" className="min-h-16 min-w-16 object-cover" />
            <ExpenseChip status={status} />
          </li>
        ))}
      </ul>
    </Notice>
  );
}

export function ExpenseReview(props: ExpenseReviewProps): ReactElement {
  const { expense, latestExpense = expense } = props;
  const { formatRelativeTime } = useClock();

  return (
    <div className="grid grid-cols-1 gap-5 @xl:grid-cols-2">
      <Photo
        mediaUrl={expense.photoUrl}
        alt="Photo of the bill"
        className="min-h-96 object-contain xl:min-h-[min(36rem,100dvh-11rem)]"
      />
      <div className="flex flex-col gap-5">
        <div>
          <div className="flex items-center justify-between">
            <p className="overline-label">{EXPENSE_TYPE_LABELS[expense.type]}</p>
            <ExpenseChip status={expense.status} />
          </div>
          <h2 className="text-4xl/tight font-extrabold tracking-tight">
            {formatMoney(expense.amount, expense.currency)}
          </h2>
        </div>
        <DetailList
          valuesByLabel={{
            Driver: expense.driverName,
            'Bill date': formatDate(expense.billDate),
            Sent: formatRelativeTime(expense.createdAt),
            Edited: expense.editedAt && formatRelativeTime(expense.editedAt),
            Note: expense.note,
            Decided: expense.reviewedAt && formatRelativeTime(expense.reviewedAt),
            Reason: expense.reviewerComment,
          }}
        />
        <DuplicateWarning duplicates={latestExpense.possibleDuplicates} />
        {expense.status === 'submitted' && (
          <div className="mt-auto flex flex-col gap-3">
            <DecisionControls {...props} />
          </div>
        )}
      </div>
    </div>
  );
}
