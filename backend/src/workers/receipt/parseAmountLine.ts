export type AmountLabel =
  'change' | 'rounding' | 'subtotal' | 'tax' | 'total' | 'payment' | 'unrelated' | 'none';

export interface AmountLine {
  label: AmountLabel;
  /** Every amount of the line from left to right, in hundredths of the currency unit. */
  amounts: number[];
}

/** Matched against the lower-case letters of a line, because OCR drops spaces. The first match applies. */
const LABEL_PATTERNS: [AmountLabel, RegExp][] = [
  ['change', /(?<!ex)chang/],
  ['unrelated', /qty|quantity|totalitem|disc|saving|point|balance(?!due)|volume|totallit/],
  ['subtotal', /ubt[o]?t|excl|before(vat|gst|tax)|taxable/],
  ['total', /(tota|amount|amt).*(inc|with)|(tota|amount|amt).*rounded|round.*tota|afterround|afteradj/],
  ['rounding', /round|adj/],
  ['tax', /vat|gst|tax/],
  ['payment', /cash(?!ier)|paid|payment|tender|received|visa|master|card|credit|debit/],
  ['total', /t[oa]ta|ota[l1i]|amount|amt|due|payable|topay|nett?/],
];

const AMOUNT_PATTERN = /(?<![\d.,])(\d{1,3}(?:[.,]\d{3})+|\d+)[.,] ?(\d\d)(?![\d%]|[.,/-]\d| %)/g;

export function parseAmountLine(line: string): AmountLine {
  const letters = line.toLowerCase().replace(/[^a-z]/g, '');
  const [label] = LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters)) ?? ['none'];
  const amounts = [...line.replace(/(?<!\d)[.,]+/g, ' ').matchAll(AMOUNT_PATTERN)].map(([text]) =>
    Number(text.replace(/\D/g, '')),
  );
  return { label, amounts };
}
