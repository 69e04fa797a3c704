// Writes every file in assets/ from the logo's geometry. Usage: npx tsx driver/scripts/generateIcons.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { LOGO } from '../src/constants/logo';
import { BRAND_COLORS } from '../src/constants/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const { gold, navy, white } = BRAND_COLORS;

function createSvg(...elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">${elements.join('')}</svg>\n`;
}

function createBackground(cornerRadius: number): string {
  return `<rect width="${LOGO.size}" height="${LOGO.size}" rx="${cornerRadius}" fill="${gold}"/>`;
}

function createRoad(color: string, scale: number): string {
  const offset = (LOGO.size * (1 - scale)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${scale})`;
  return `<path d="${LOGO.roadPath}" fill="${color}" fill-rule="evenodd" transform="${transform}"/>`;
}

const LOGO_SVG = createSvg(createBackground(LOGO.cornerRadius), createRoad(navy, 1));

const ICONS = [
  // iOS applies its own corner mask.
  { fileName: 'icon.png', sizePx: 1024, svg: createSvg(createBackground(0), createRoad(navy, 0.92)) },
  // Android launchers may crop everything outside the central 61% circle.
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: createSvg(createRoad(navy, 0.58)) },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', sizePx: 96, svg: createSvg(createRoad(white, 1.3)) },
  { fileName: 'splash-icon.png', sizePx: 1024, svg: LOGO_SVG },
  { fileName: 'favicon.png', sizePx: 48, svg: LOGO_SVG },
];

async function generateIcons(): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, 'logo.svg'), LOGO_SVG);
  for (const { fileName, sizePx, svg } of ICONS) {
    await sharp(Buffer.from(svg)).resize(sizePx).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
