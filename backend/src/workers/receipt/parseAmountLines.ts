export type AmountLabel =
  'total' | 'subtotal' | 'tax' | 'rounding' | 'payment' | 'change' | 'unrelated' | 'none';

export interface AmountLine {
  label: AmountLabel;
  /** Every amount of the line from left to right, in hundredths of the currency unit and without its sign. */
  amounts: number[];
}

// The usual misreadings of "total": "tota1", "iotal", "tutal", and a cropped first letter.
const TOTAL = '(t[oau]ta|otal|amount|amt)';

/** Matched against the lower-case letters of a line, because OCR drops spaces. The first match applies. */
const LABEL_PATTERNS: [AmountLabel, RegExp][] = [
  ['change', /(?<!ex)chang/],
  ['unrelated', /qty|quantity|totalitem|totallit|volume|discount|saving|point|balance(?!due)/],
  ['subtotal', /su[bh]t|ubtot|excl|before(vat|gst|tax)|taxable/],
  ['total', new RegExp(`${TOTAL}.*(ncl|inc|with|after|rounded)|round.*${TOTAL}$(?<!amount|amt)|roundedtota`)],
  ['rounding', /round|adj/],
  ['tax', /(?<!pri)vat|gst|tax(?!i)/],
  ['payment', /cash(?!ier)|paid|payment|tender|received|visa|master|card|credit|debit/],
  ['total', new RegExp(`${TOTAL}|due|payable|topay|^net|(?<!f)fee|fare`)],
];

/** "12.50", "12,50", "1,250.00" and "12. 50", but no percentage, unit price ("2.450") or date. */
const DECIMAL_AMOUNT = /(?<!\d[.,]?)(\d{1,3}([.,]\d{3})+|\d+)[.,] ?\d\d(?!\d| ?%|[.,/-]\d)/g;

const CURRENCY = String.raw`(?:\b(?:${Intl.supportedValuesOf('currency').join('|')}|Dhs?|Rs|RM)\.?|\p{Sc})`;
const WHOLE_AMOUNT = new RegExp(
  String.raw`(?<=${CURRENCY}[ :]*)\d+(?=[ /-]*$)|(?<=[ :])\d+(?= ${CURRENCY}$)`,
  'giu',
);

function findLabel(line: string): AmountLabel {
  const letters = line.toLowerCase().replace(/[^a-z]/g, '');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'none';
}

function findDecimalAmounts(line: string): number[] {
  return (line.match(DECIMAL_AMOUNT) ?? []).map((text) => Number(text.replace(/\D/g, '')));
}

function findWholeAmounts(line: string): number[] {
  return (line.match(WHOLE_AMOUNT) ?? []).map((text) => Number(text) * 100);
}

/** Returns the lines that have an amount. A line without words takes the label of a line above it that has none. */
export function parseAmountLines(lines: string[]): AmountLine[] {
  // Next to decimal amounts, "AED 3100" is more likely 31.00 with an unread decimal point.
  const findAmounts = lines.flatMap(findDecimalAmounts).length > 0 ? findDecimalAmounts : findWholeAmounts;

  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1] ?? '';
      const continuesPreviousLine =
        !/[a-z]{4}/i.test(line) && findLabel(line) === 'none' && findAmounts(previousLine).length === 0;
      return { label: findLabel(continuesPreviousLine ? previousLine : line), amounts: findAmounts(line) };
    })
    .filter(({ amounts }) => amounts.length > 0);
}
