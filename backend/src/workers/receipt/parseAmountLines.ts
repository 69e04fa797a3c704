export type AmountLabel =
  'total' | 'subtotal' | 'tax' | 'rounding' | 'payment' | 'change' | 'unrelated' | 'none';

export interface AmountLine {
  label: AmountLabel;
  /** Every amount of the line from left to right, in hundredths of the currency unit and without its sign. */
  amounts: number[];
}

const MAX_ROUNDING_ADJUSTMENT = 99;

// Includes the usual misreadings of "total", such as "tota1", "iotal" and "tutal".
const TOTAL = '(t[oau]ta|otal|amount|amt)';

/** Matched against the lower-case letters of a line, because OCR drops spaces. The first match applies. */
const LABEL_PATTERNS: [AmountLabel, RegExp][] = [
  ['change', /(?<!ex)chang/],
  ['unrelated', /qty|quantity|totalitem|totallit|volume|discount|saving|point|balance(?!due)/],
  ['subtotal', /subt|excl|before(vat|gst|tax)|taxable/],
  ['rounding', /round|adj/],
  // "Total includes VAT" precedes the tax on some receipts and the total on others.
  ['none', /totalinclude/],
  ['total', new RegExp(`${TOTAL}.*(inc|ncl|sive|with|after)`)],
  ['tax', /(?<!pri)vat|gst|tax(?!i)/],
  ['payment', /cash(?!ier)|paid|payment|^pay(?!able)|tender|received|visa|master|card|credit|debit/],
  ['total', new RegExp(`${TOTAL}|due|payable|topay|^net|(?<!f)fee|fare`)],
];

/** "12.50", "12,50", "1,250.00" and "12. 50", but no percentage, unit price ("2.450") or date. */
const DECIMAL_AMOUNT = /(?<!\d[.,]?)(\d{1,3}([.,]\d{3})+|\d+)[.,] ?\d\d(?!\d| ?%|[.,/-]\d)/g;
/** A leading zero that is read as the letter O ("AEDO.25") or is not printed ("AED .25"). */
const LOST_LEADING_ZERO = /((?<!N)O|(?<=[A-Za-z:] ))(?=\.\d\d)/g;

const CURRENCY = String.raw`(?:\b(?:${Intl.supportedValuesOf('currency').join('|')}|Dhs?|Rs|RM)\.?|\p{Sc})`;
/** "AED 20", "Rs. 65/-" and "15 AED" at the end of a line. */
const WHOLE_AMOUNT = new RegExp(
  String.raw`(?<=${CURRENCY}[ :]*)\d+(?=[ /-]*$)|(?<=[ :])\d+(?= ${CURRENCY}$)`,
  'giu',
);

function findDecimalAmounts(line: string): number[] {
  const matches = line.replace(LOST_LEADING_ZERO, '0').match(DECIMAL_AMOUNT) ?? [];
  return matches.map((text) => Number(text.replace(/\D/g, '')));
}

function findWholeAmounts(line: string): number[] {
  return (line.match(WHOLE_AMOUNT) ?? []).map((text) => Number(text) * 100);
}

function findLabel(text: string, amounts: number[]): AmountLabel {
  const letters = text.toLowerCase().replace(/[^a-z]/g, '');
  const label = LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'none';
  const isRoundedTotal = label === 'rounding' && amounts.some((amount) => amount > MAX_ROUNDING_ADJUSTMENT);
  return isRoundedTotal ? 'total' : label;
}

/** Returns the lines that have an amount, each with the meaning of its label. */
export function parseAmountLines(lines: string[]): AmountLine[] {
  // Next to decimal amounts, "AED 3100" is more likely 31.00 with an unread decimal point.
  const findAmounts = lines.flatMap(findDecimalAmounts).length > 0 ? findDecimalAmounts : findWholeAmounts;

  return lines.flatMap((line, index) => {
    const amounts = findAmounts(line);
    if (amounts.length === 0) return [];

    const label = findLabel(line, amounts);
    const previousLine = lines[index - 1] ?? '';
    const hasLabelAbove =
      label === 'none' && !/[a-z]{4}/i.test(line) && findAmounts(previousLine).length === 0;
    return { label: hasLabelAbove ? findLabel(previousLine, amounts) : label, amounts };
  });
}
