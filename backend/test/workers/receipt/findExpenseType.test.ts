import { describe, expect, it } from 'vitest';
import { findExpenseType } from '../../../src/workers/receipt/findExpenseType';

describe('findExpenseType', () => {
  it.each([
    ['ENOC Retail LLC', 'fuel'],
    ['Special95 41.70 L', 'fuel'],
    ['UNLEADED', 'fuel'],
    ['Pump No: 4', 'fuel'],
    ['PARKINGFEE', 'parking'],
    ['Marina Car Park', 'parking'],
    ['Parkin', 'parking'],
    ['Salik recharge', 'toll'],
    ['NH48 Toll Plaza', 'toll'],
  ])('classifies "%s" as %s', (line, expectedType) => {
    expect(findExpenseType([line])).toBe(expectedType);
  });

  it('prefers the product to the seller', () => {
    expect(findExpenseType(['ENOC Retail LLC', 'Salik recharge 100.00'])).toBe('toll');
  });

  it.each([
    ['no term matches', ['Corner Bakery', 'Total 12.00']],
    ['"toll" belongs to a phone number', ['Toll free 800 1234']],
    ['terms of two types match', ['Diesel 90.00', 'Parking 10.00']],
  ])('returns null when %s', (_title, lines) => {
    expect(findExpenseType(lines)).toBeNull();
  });
});
