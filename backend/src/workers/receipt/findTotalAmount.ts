import { parseAmount } from '@amberlane/contracts';
import { parseAmountLines, type AmountLabel, type AmountLine } from './parseAmountLines';
import { selectCandidate, type Evidence } from './selectCandidate';

const STATED_WEIGHT = 2;
const SUPPORTING_WEIGHT = 1;

/** Returns the rightmost amount of each line that has `label`. */
function getAmounts(lines: AmountLine[], label: AmountLabel): number[] {
  return lines.filter((line) => line.label === label).flatMap((line) => line.amounts.slice(-1));
}

function findStatedTotals(lines: AmountLine[]): number[] {
  // A "Total" line with different amounts is the last row of a table, such as the tax summary.
  return getAmounts(
    lines.filter(({ amounts }) => new Set(amounts).size === 1),
    'total',
  );
}

function findNetPayments(lines: AmountLine[]): number[] {
  const payments = getAmounts(lines, 'payment');
  const [change = 0] = getAmounts(lines, 'change');
  return payments.length > 0 ? [Math.max(...payments) - change] : [];
}

function findSumsWithTax(lines: AmountLine[]): number[] {
  const netAmounts = [...getAmounts(lines, 'subtotal'), ...findStatedTotals(lines)];
  const taxes = getAmounts(lines, 'tax').filter((tax) => tax > 0);
  return netAmounts.flatMap((netAmount) => taxes.map((tax) => netAmount + tax));
}

/** Returns `amount` after cash rounding if the result is printed below the rounding line, else `amount`. */
function applyRounding(amount: number, lines: AmountLine[]): number {
  const roundingIndex = lines.findIndex((line) => line.label === 'rounding');
  const [rounding] = getAmounts(lines, 'rounding');
  const laterAmounts = lines.slice(roundingIndex + 1).flatMap((line) => line.amounts);
  // OCR often loses a minus sign, so the adjustment may have either direction.
  return laterAmounts.find((later) => later === amount || Math.abs(later - amount) === rounding) ?? amount;
}

function collectEvidence(lines: AmountLine[]): Evidence<number>[] {
  const printedAmounts = lines.flatMap((line) => line.amounts).filter((amount) => amount > 0);
  const statedAmounts = [...findStatedTotals(lines), ...findNetPayments(lines)];
  const supportedAmounts = [
    ...new Set(findSumsWithTax(lines)),
    ...new Set([...getAmounts(lines, 'none'), ...getAmounts(lines, 'subtotal')]),
    // A parking or toll ticket may print a single amount.
    ...(printedAmounts.length === 1 ? printedAmounts : []),
  ];

  return [
    ...statedAmounts.map((amount) => ({ value: applyRounding(amount, lines), weight: STATED_WEIGHT })),
    ...supportedAmounts.map((amount) => ({ value: applyRounding(amount, lines), weight: SUPPORTING_WEIGHT })),
  ].filter(({ value }) => printedAmounts.includes(value));
}

/** Returns the amount paid when the receipt states it and a second line confirms it, else null. */
export function findTotalAmount(lines: string[]): string | null {
  const evidence = collectEvidence(parseAmountLines(lines));
  const total = selectCandidate(evidence, { minScore: STATED_WEIGHT + SUPPORTING_WEIGHT, minMargin: 1 });
  if (total === null) return null;

  const parsed = parseAmount((total / 100).toFixed(2));
  return 'amount' in parsed ? parsed.amount : null;
}
