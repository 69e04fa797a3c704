import { randomUUID } from 'node:crypto';
import { encodeCursor } from './routes/route';

/** No field accepts these. */
export const INVALID_VALUES = ['a\0b', 'x'.repeat(5000), ['a', 'b']];

// A format character (U+200E) is invisible, and U+D83D is half of a surrogate pair.
const TEXTS = ['', '\u200e', 'surrogate \ud83d', `'"\\%_$1 💅`];
const OTHER_TYPES = [undefined, null, true, 7, {}];
const NUMBERS = [-1, 0, 0.5, Number.MIN_VALUE, 9_999_999, 2 ** 31, 2 ** 53, Number.MAX_VALUE, 'NaN'];
const MONTHS = ['0000-01', '1900-01', '2999-12', '9999-12', '2026-00'];
const DATES = ['0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '2026-02-30', 'infinity'];
const TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999999-23:59',
  '+275760-09-13T00:00:00Z',
  '2026-02-30T00:00:00Z',
  '2026-06-30T23:59:60Z',
  '2026-06-10T08:00Z',
  '2026-06-10T08:00:00',
];
const CURSORS = TIMESTAMPS.flatMap((time) => [
  encodeCursor(time, randomUUID()),
  encodeCursor(time.slice(0, 10), time, randomUUID()),
]);
const AMOUNTS = ['-1', '0.001', '1e3', '9'.repeat(30), 'NaN'];

/** Values with the form of `validValue`, which get further into the server than those of another type. */
function listSimilarValues({ path, validValue }: Field): unknown[] {
  const text = String(validValue);
  if (typeof validValue === 'number') return NUMBERS;
  if (Array.isArray(validValue)) return [[], Array(1000).fill(validValue[0])];
  if (path.at(-1) === 'cursor') return CURSORS;
  if (path.at(-1) === 'amount') return AMOUNTS;
  if (/^\d{4}-\d\d$/.test(text)) return MONTHS;
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return DATES;
  if (/^\d{4}-\d\d-\d\dT/.test(text)) return TIMESTAMPS;
  const idPattern = /[0-9a-f-]{36}$/;
  if (idPattern.test(text)) return [text.replace(idPattern, randomUUID()), `${text}\0`];
  return [`${text}\0`];
}

/** A field may accept or reject each of these. */
export function listEdgeValues(field: Field): unknown[] {
  return [...OTHER_TYPES, ...TEXTS, ...listSimilarValues(field)];
}

export interface Field {
  path: string[];
  validValue: unknown;
}

/** Lists every property and array element of `input`, at any depth. */
export function listFields(input: unknown, parentPath: string[] = []): Field[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, validValue]) => {
    const path = [...parentPath, key];
    return [{ path, validValue }, ...listFields(validValue, path)];
  });
}

/** Returns a copy of `input` that has `value` at `path`. */
export function replaceField<Input extends object>(input: Input, path: string[], value: unknown): Input {
  const [key = '', ...childPath] = path;
  const child =
    childPath.length > 0 ? replaceField(Reflect.get(input, key) as object, childPath, value) : value;
  return Object.assign(structuredClone(input), { [key]: child });
}

export function describeMutation({ path }: Field, value: unknown): string {
  return `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
}
