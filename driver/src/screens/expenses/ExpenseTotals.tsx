import { type ExpenseSummary, formatMoney, toCalendarMoment } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useSalon } from '../../hooks/useProfile';
import { AmountFigure } from './AmountFigure';

export function ExpenseTotals({ summary }: { summary: ExpenseSummary }): ReactElement {
  const { currency } = useSalon();
  return (
    <HeroCard className="gap-3">
      <View accessible>
        <Text variant="label" color="muted">
          Waiting for approval
        </Text>
        <AmountFigure amount={summary.submittedTotal} currency={currency} />
      </View>
      <Divider />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="muted">
          Approved in {toCalendarMoment(summary.month).format('MMMM')}
        </Text>
        <Text variant="row" color="primary">
          {formatMoney(summary.approvedTotal, currency)}
        </Text>
      </View>
    </HeroCard>
  );
}
