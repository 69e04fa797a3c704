import { describe, expect, it } from 'vitest';
import { estimateSkew } from '../../../src/workers/receipt/estimateSkew';
import { FUEL_RECEIPT_ROWS, renderReceipt } from '../support/renderReceipt';

describe('estimateSkew', () => {
  it.each([0, 3, -12, 30])('measures a rotation of %d degrees', async (angleDegrees) => {
    const image = await renderReceipt(FUEL_RECEIPT_ROWS, angleDegrees);

    expect(await estimateSkew(image)).toBe(angleDegrees);
  });

  it('measures a sideways receipt against the vertical axis', async () => {
    const image = await renderReceipt(FUEL_RECEIPT_ROWS, 95);

    expect(await estimateSkew(image)).toBe(5);
  });

  it('returns 0 for a blank image', async () => {
    const image = await renderReceipt([]);

    expect(await estimateSkew(image)).toBe(0);
  });
});
