import sharp from 'sharp';

const WIDTH_PX = 560;
const MARGIN_PX = 30;
const ROW_HEIGHT_PX = 44;

export type ReceiptRow = [label: string, value?: string];

export const FUEL_RECEIPT_ROWS: ReceiptRow[] = [
  ['Creekside Service Station'],
  ['Date', '03/04/2026 14:05'],
  ['Diesel', '114.76'],
  ['VAT 5%', '5.74'],
  ['Total AED', '120.50'],
  ['Cash', '150.00'],
  ['Change', '29.50'],
];

/** Returns a PNG of a receipt, rotated clockwise on a dark background. */
export function renderReceipt(rows: ReceiptRow[], angleDegrees = 0): Promise<Buffer> {
  const textElements = rows.map(([label, value = ''], index) => {
    const y = MARGIN_PX + (index + 1) * ROW_HEIGHT_PX;
    return `<text x="${MARGIN_PX}" y="${y}">${label}</text>
      <text x="${WIDTH_PX - MARGIN_PX}" y="${y}" text-anchor="end">${value}</text>`;
  });
  const heightPx = 2 * MARGIN_PX + (rows.length + 1) * ROW_HEIGHT_PX;
  const svg = `<svg width="${WIDTH_PX}" height="${heightPx}" font-family="sans-serif" font-size="26">
    <rect width="100%" height="100%" fill="#f4f1ea"/>${textElements.join('')}</svg>`;
  return sharp(Buffer.from(svg)).rotate(angleDegrees, { background: '#444' }).removeAlpha().png().toBuffer();
}

/** Adds sensor noise and a slight blur. */
export async function addNoise(image: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(image).metadata();
  const noise = `<svg width="${width}" height="${height}">
    <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.7" seed="1"/></filter>
    <rect width="100%" height="100%" filter="url(#noise)"/></svg>`;
  return sharp(image)
    .blur(1)
    .composite([{ input: Buffer.from(noise) }])
    .toBuffer();
}
