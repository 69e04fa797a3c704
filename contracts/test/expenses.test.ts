import { describe, expect, it } from 'vitest';
import { parseAmount, validateBillDate } from '../src';

describe('parseAmount', () => {
  it.each([
    ['120.50', '120.50'],
    ['120,50', '120.50'],
    ['١٢٠٫٥٠', '120.50'],
    ['۱۲۰.۵', '120.50'],
    ['1,250.00', '1250.00'],
    ['1.250,00', '1250.00'],
    ['1 250', '1250.00'],
    ['١٬٢٥٠', '1250.00'],
    [' 8 ', '8.00'],
    ['.5', '0.50'],
    ['20.', '20.00'],
    ['5000', '5000.00'],
  ])('reads %j as %s', (input, amount) => {
    expect(parseAmount(input)).toEqual({ amount });
  });

  it.each([
    ['', 'amount_required'],
    ['1,250', 'amount_ambiguous'],
    ['1e3', 'amount_not_numeric'],
    ['12 50', 'amount_not_numeric'],
    ['1.2.3', 'amount_not_numeric'],
    ['3.275', 'amount_too_precise'],
    ['0', 'amount_not_positive'],
    ['-5', 'amount_not_positive'],
    ['5000.01', 'amount_above_limit'],
  ])('refuses %j with %s', (input, errorCode) => {
    expect(parseAmount(input)).toEqual({ errorCode });
  });
});

describe('validateBillDate on 2027-01-31', () => {
  it.each([
    ['2027-01-31', null],
    ['2027-01-01', null],
    ['2026-12-31', 'bill_date_too_old'],
    ['2027-02-01', 'bill_date_in_future'],
  ])('gives %s the result %s', (billDate, expectedCode) => {
    expect(validateBillDate(billDate, '2027-01-31')).toBe(expectedCode);
  });
});
