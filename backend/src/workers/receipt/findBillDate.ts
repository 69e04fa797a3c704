import { dateSchema } from '@amberlane/contracts';
import { selectCandidate, type Evidence } from './selectCandidate';

type DateOrder = 'day_first' | 'month_first';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})[a-z]{0,6}`;
// OCR often drops the space before a time: "25/12/20188:13".
const END = String.raw`(?=\d\d?:\d\d|\D|$)`;
const YEAR = String.raw`(?<year>20\d\d(?!:)|\d\d(?![:.,]\d)${END})`;

const DATE_PATTERNS = [
  String.raw`(?<!\d)(?<day>\d\d?) ?(?<separator>[/.-]) ?(?<month>\d\d?) ?\k<separator> ?${YEAR}`,
  String.raw`(?<!\d)(?<year>20\d\d)[/.-](?<month>\d\d?)[/.-](?<day>\d\d?)${END}`,
  String.raw`(?<!\d)(?<day>\d\d?)(?:st|nd|rd|th)?[ /.-]*${MONTH_NAME}[ /.,'-]*${YEAR}`,
  String.raw`(?<!\d[ /.-]*)${MONTH_NAME}[ .]*(?<day>\d\d?)(?:st|nd|rd|th)?[ .,]*(?<year>20\d\d)`,
].map((source) => new RegExp(source, 'gi'));

/** "0CT" and "N0V". */
const ZERO_IN_MONTH_NAME = /0(?=ct)|(?<=n)0(?=v)/gi;
const DATE_LABEL = /date|paid|exit/i;
const OTHER_DATE_LABEL = /expir|valid|until|due\s*date|entry|arriv/i;

function getDateOrder(country: string): DateOrder {
  const locale = new Intl.Locale('und', { region: country }).maximize();
  const partTypes = new Intl.DateTimeFormat(locale).formatToParts().map((part) => part.type);
  return partTypes[0] === 'month' ? 'month_first' : 'day_first';
}

function buildDate(year: string, month: string, day: string): string | null {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? null;
}

function parseDateMatch(match: RegExpExecArray, order: DateOrder): string | null {
  const { year = '', month = '', day = '', separator } = match.groups ?? {};
  const monthIndex = MONTH_NAMES.indexOf(month.toLowerCase());
  if (monthIndex >= 0) return buildDate(year, String(monthIndex + 1), day);

  const date = buildDate(year, month, day);
  // Only the all-numeric pattern with the year last captures `separator`, and only its order is ambiguous.
  if (!separator) return date;
  const swappedDate = buildDate(year, day, month);
  return order === 'day_first' ? (date ?? swappedDate) : (swappedDate ?? date);
}

function findDateEvidence(line: string, order: DateOrder): Evidence<string>[] {
  if (OTHER_DATE_LABEL.test(line)) return [];
  // Without a label or a time, the digits may be a product code or an address.
  const weight = DATE_LABEL.test(line) || /\d:\d\d/.test(line) ? 3 : 1;
  const correctedLine = line.replace(ZERO_IN_MONTH_NAME, 'o');
  return DATE_PATTERNS.flatMap((pattern) => [...correctedLine.matchAll(pattern)])
    .flatMap((match) => parseDateMatch(match, order) ?? [])
    .map((value) => ({ value, weight }));
}

/** Returns the date of purchase as YYYY-MM-DD, or null when the text has none or its dates conflict. */
export function findBillDate(lines: string[], country: string): string | null {
  const order = getDateOrder(country);
  const evidence = lines.flatMap((line) => findDateEvidence(line, order));
  return selectCandidate(evidence, { minScore: 1, minMargin: 1 });
}
