import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createReceiptReader } from '../../../src/workers/receipt/createReceiptReader';
import { addNoise, FUEL_RECEIPT_ROWS, renderReceipt } from '../support/renderReceipt';

const FUEL_SUGGESTION = { amount: '120.50', billDate: '2026-04-03', type: 'fuel' };

const photoDirectory = await mkdtemp(path.join(tmpdir(), 'amberlane-receipts-'));
const reader = createReceiptReader({ country: 'AE' });

afterAll(async () => {
  await reader.close();
  await rm(photoDirectory, { recursive: true });
});

async function savePhoto(image: Buffer) {
  const photoPath = path.join(photoDirectory, `${randomUUID()}.jpg`);
  await sharp(image).jpeg({ quality: 70 }).toFile(photoPath);
  return photoPath;
}

describe('createReceiptReader', () => {
  it.each([
    ['an upright', 0],
    ['a skewed', 8],
    ['a sideways', 87],
    ['an upside-down', 180],
  ])('reads %s receipt', async (_title, angleDegrees) => {
    const photoPath = await savePhoto(await renderReceipt(FUEL_RECEIPT_ROWS, angleDegrees));

    const suggestion = await reader.readReceipt(photoPath);

    expect(suggestion).toEqual(FUEL_SUGGESTION);
  });

  it('reads a noisy, blurred receipt', async () => {
    const photoPath = await savePhoto(await addNoise(await renderReceipt(FUEL_RECEIPT_ROWS)));

    const suggestion = await reader.readReceipt(photoPath);

    expect(suggestion).toEqual(FUEL_SUGGESTION);
  });

  it('reads a parking ticket with little text', async () => {
    const photoPath = await savePhoto(
      await renderReceipt([['Parking'], ['03 Apr 2026'], ['Fee', 'AED 4.00']]),
    );

    const suggestion = await reader.readReceipt(photoPath);

    expect(suggestion).toEqual({ amount: '4.00', billDate: '2026-04-03', type: 'parking' });
  });

  it('suggests nothing for a blank photo', async () => {
    const photoPath = await savePhoto(await renderReceipt([]));

    const suggestion = await reader.readReceipt(photoPath);

    expect(suggestion).toEqual({ amount: null, billDate: null, type: null });
  });

  it('rejects a file that is not an image', async () => {
    const photoPath = path.join(photoDirectory, 'text.jpg');
    await writeFile(photoPath, 'not an image');

    const suggestion = reader.readReceipt(photoPath);

    await expect(suggestion).rejects.toThrow('unsupported image format');
  });
});
