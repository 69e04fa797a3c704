import type { Line, Point } from '@gutenye/ocr-node';

/** Upright receipts have a mean confidence above 0.9, upside-down receipts about 0.7. */
const MIN_MEAN_CONFIDENCE = 0.8;
/** The width of a line per character, relative to its height. */
const MIN_CHARACTER_ASPECT_RATIO = 0.2;

type Corners = [topLeft: Point, topRight: Point, bottomRight: Point, bottomLeft: Point];

// The library also reads sideways text with high confidence, but then returns each column as a line.
function isHorizontalLine({ text, box }: Line): boolean {
  const [[left, top], [right], , [, bottom]] = box as Corners;
  return (right - left) / text.length >= MIN_CHARACTER_ASPECT_RATIO * (bottom - top);
}

// Digits are left out because 0, 6, 8 and 9 are read with high confidence upside down.
function countWords(line: Line): number {
  return line.text.match(/[a-z]{3,}/gi)?.length ?? 0;
}

export function isUprightText(lines: Line[]): boolean {
  const wordCount = lines.reduce((count, line) => count + countWords(line), 0);
  const confidenceSum = lines
    .filter(isHorizontalLine)
    .reduce((sum, line) => sum + line.mean * countWords(line), 0);
  return confidenceSum > MIN_MEAN_CONFIDENCE * wordCount;
}
