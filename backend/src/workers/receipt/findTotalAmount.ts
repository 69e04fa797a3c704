import { parseAmount } from '@amberlane/contracts';
import { parseAmountLine, type AmountLabel, type AmountLine } from './parseAmountLine';
import { selectCandidate } from './selectCandidate';

function getAmounts(lines: AmountLine[], label: AmountLabel): number[] {
  return lines.filter((line) => line.label === label).flatMap((line) => line.amounts.slice(-1));
}

/** Returns the amount paid, or null unless the text confirms it. */
export function findTotalAmount(textLines: string[]): string | null {
  const lines = textLines.map(parseAmountLine);
  const [change = 0] = getAmounts(lines, 'change');
  const values = [
    ...getAmounts(lines, 'total'),
    ...getAmounts(lines, 'payment').map((payment) => payment - change),
  ];
  const total = selectCandidate(
    values.map((value) => ({ value, weight: 1 })),
    { minScore: 2, minMargin: 1 },
  );
  if (total === null) return null;
  const parsed = parseAmount((total / 100).toFixed(2));
  return 'amount' in parsed ? parsed.amount : null;
}
