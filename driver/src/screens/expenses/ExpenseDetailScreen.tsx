import { type Expense, EXPENSE_TYPE_LABELS, formatDate, formatDateTime } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { HeroCard } from '../../components/HeroCard';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StatusChip } from '../../components/StatusChip';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { useExpense, useMarkExpenseRead } from '../../hooks/useExpenses';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useSalon } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/types';
import { AmountFigure } from './AmountFigure';
import { ExpenseActions } from './ExpenseActions';
import { EXPENSE_STATUS_CHIPS } from './expenseAppearance';
import { ExpensePhoto } from './ExpensePhoto';

export function ExpenseDetailScreen({ navigation, route }: RootScreenProps<'ExpenseDetail'>): ReactElement {
  const resource = useExpense(route.params.expenseId);
  return (
    <Screen>
      <StackHeader title="Bill" />
      <ScreenBody onRefresh={resource.refetch}>
        <SyncBanner resource={resource} />
        <ResourceView
          resource={resource}
          skeleton={
            <>
              <Skeleton className="h-28 rounded-hero" />
              <Skeleton className="h-24 rounded-card" />
              <Skeleton className="h-48 rounded-card" />
            </>
          }
          errorTitle="Could not load this bill"
        >
          {(expense) =>
            expense ? (
              <ExpenseDetail expense={expense} />
            ) : (
              <EmptyState
                icon="trash"
                tone="neutral"
                title="This bill was deleted"
                message="The office no longer has it."
              >
                <Button label="Back to Bills" variant="secondary" onPress={navigation.goBack} />
              </EmptyState>
            )
          }
        </ResourceView>
      </ScreenBody>
      <ExpenseActions expense={resource.data ?? undefined} />
    </Screen>
  );
}

function ExpenseDetail({ expense }: { expense: Expense }): ReactElement {
  const { timeZone } = useSalon();
  const photoSource = useMediaSource(expense.photoUrl);
  const chip = EXPENSE_STATUS_CHIPS[expense.status];
  useMarkExpenseRead(expense);

  return (
    <>
      <HeroCard>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="muted">
            {EXPENSE_TYPE_LABELS[expense.type]}
          </Text>
          <StatusChip {...chip} />
        </View>
        <AmountFigure amount={expense.amount} currency={expense.currency} />
      </HeroCard>
      {expense.reviewerComment ? (
        <Banner
          tone={chip.tone}
          icon="chatbox-ellipses"
          title="The office says"
          detail={expense.reviewerComment}
        />
      ) : null}
      <ListCard>
        <DetailRow label="Bill date" value={formatDate(expense.billDate)} />
        <DetailRow label="Sent" value={formatDateTime(expense.createdAt, timeZone)} />
        {expense.reviewedAt ? (
          <DetailRow label="Decided" value={formatDateTime(expense.reviewedAt, timeZone)} />
        ) : null}
        {expense.note ? (
          <View accessible className="gap-0.5">
            <Text color="muted">Note</Text>
            <Text variant="bodyStrong">{expense.note}</Text>
          </View>
        ) : null}
      </ListCard>
      <ExpensePhoto source={photoSource} className="min-h-48 grow" />
    </>
  );
}
