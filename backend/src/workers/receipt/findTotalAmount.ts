import { parseAmount } from '@amberlane/contracts';
import { parseAmountLines, type AmountLabel, type AmountLine } from './parseAmountLines';
import { selectCandidate, type Evidence } from './selectCandidate';

const STATED_WEIGHT = 2;
const SUPPORTING_WEIGHT = 1;
const SCORE_LIMITS = { minScore: STATED_WEIGHT + SUPPORTING_WEIGHT, minMargin: STATED_WEIGHT };

/** Returns the rightmost amount of each line that has one of `labels`. */
function getAmounts(lines: AmountLine[], ...labels: AmountLabel[]): number[] {
  return lines.filter((line) => labels.includes(line.label)).flatMap((line) => line.amounts.slice(-1));
}

function findStatedTotals(lines: AmountLine[]): number[] {
  // A "Total" line with different amounts is the last row of a table, such as the tax summary.
  const singleAmountLines = lines.filter(({ amounts }) => new Set(amounts).size === 1);
  return getAmounts(singleAmountLines, 'total');
}

/** Returns the largest payment minus the change that is one of `printedAmounts`, or 0. */
function findNetPayment(lines: AmountLine[], printedAmounts: number[]): number {
  const [change = 0] = getAmounts(lines, 'change');
  const netPayments = getAmounts(lines, 'payment').map((payment) => payment - change);
  return Math.max(0, ...netPayments.filter((amount) => printedAmounts.includes(amount)));
}

function findSumsWithTax(lines: AmountLine[]): number[] {
  const taxes = getAmounts(lines, 'tax').filter((tax) => tax > 0);
  return getAmounts(lines, 'subtotal').flatMap((netAmount) => taxes.map((tax) => netAmount + tax));
}

/** A row of a tax summary ends with a net amount and its tax. */
function findTaxSummarySums(lines: AmountLine[]): number[] {
  return lines.flatMap(({ amounts }) => {
    const [netAmount = 0, tax = 0] = amounts.slice(-2);
    return tax > 0 && tax < netAmount ? [netAmount + tax] : [];
  });
}

/** A parking or toll ticket may print a single amount apart from the tax. */
function findSoleAmount(lines: AmountLine[]): number[] {
  const amounts = lines.filter(({ label }) => label !== 'tax').flatMap((line) => line.amounts);
  return amounts.length === 1 ? amounts : [];
}

/** Labels the two lines after a total as payment and change if their difference is that total. */
function inferPaymentLabels(lines: AmountLine[]): AmountLine[] {
  const totalIndex = lines.findIndex(({ label }, index) => {
    const [total = 0, payment = 0, change = 0] = lines
      .slice(index, index + 3)
      .map(({ amounts }) => amounts.at(-1));
    const changeLabel = lines[index + 2]?.label;
    return label === 'total' && changeLabel !== 'tax' && change > 0 && payment - change === total;
  });
  if (totalIndex < 0) return lines;
  return lines.map((line, index) => {
    if (index === totalIndex + 1) return { ...line, label: 'payment' };
    return index === totalIndex + 2 ? { ...line, label: 'change' } : line;
  });
}

/** Labels a total as a subtotal if adding the tax gives another total or the payment. */
function inferSubtotalLabels(lines: AmountLine[]): AmountLine[] {
  const taxes = getAmounts(lines, 'tax').filter((tax) => tax > 0);
  const netAmounts = getAmounts(lines, 'total', 'payment').flatMap((gross) =>
    taxes.map((tax) => gross - tax),
  );
  return lines.map((line) =>
    line.label === 'total' && line.amounts.some((amount) => netAmounts.includes(amount))
      ? { ...line, label: 'subtotal' }
      : line,
  );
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
  const supportedAmounts = [
    ...new Set([...findSumsWithTax(lines), ...findTaxSummarySums(lines)]),
    ...new Set(getAmounts(lines, 'none', 'subtotal')),
    ...findSoleAmount(lines),
  ];

  return [
    { value: findNetPayment(lines, printedAmounts), weight: STATED_WEIGHT },
    ...findStatedTotals(lines).map((total) => ({
      value: applyRounding(total, lines),
      weight: STATED_WEIGHT,
    })),
    ...supportedAmounts.map((amount) => ({ value: applyRounding(amount, lines), weight: SUPPORTING_WEIGHT })),
  ].filter(({ value }) => printedAmounts.includes(value));
}

/** Returns the amount paid when the receipt states it and a second line confirms it, else null. */
export function findTotalAmount(lines: string[]): string | null {
  const evidence = collectEvidence(inferSubtotalLabels(inferPaymentLabels(parseAmountLines(lines))));
  const total = selectCandidate(evidence, SCORE_LIMITS);
  if (total === null) return null;

  const parsed = parseAmount((total / 100).toFixed(2));
  return 'amount' in parsed ? parsed.amount : null;
}
