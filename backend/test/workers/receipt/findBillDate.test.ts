import { describe, expect, it } from 'vitest';
import { findBillDate } from '../../../src/workers/receipt/findBillDate';

describe('findBillDate', () => {
  it.each([
    'Date: 03/04/2026',
    '3-4-26 14:05',
    '03.04.2026',
    '2026-04-03 14:05',
    '03 Apr 2026',
    '03-APR-26',
    '3rd April 2026',
    'April 3, 2026',
  ])('reads "%s"', (line) => {
    expect(findBillDate([line], 'AE')).toBe('2026-04-03');
  });

  it.each(['03/04/202614:05', '03/04/20268:05:39PM', '03/04/2614:05', '2026-04-0314:05'])(
    'separates the date from the time in "%s"',
    (line) => {
      expect(findBillDate([line], 'AE')).toBe('2026-04-03');
    },
  );

  it.each([
    ['AE', '2026-04-03'],
    ['IN', '2026-04-03'],
    ['SA', '2026-04-03'],
    ['US', '2026-03-04'],
    ['PH', '2026-03-04'],
  ])('orders an ambiguous day and month as in %s', (country, expectedDate) => {
    expect(findBillDate(['03/04/2026'], country)).toBe(expectedDate);
  });

  it('reads a month name whose O is recognized as a zero', () => {
    expect(findBillDate(['10 0CT 2026'], 'AE')).toBe('2026-10-10');
  });

  it('uses the other order when only that gives a valid date', () => {
    expect(findBillDate(['12/28/2026'], 'AE')).toBe('2026-12-28');
  });

  it('never swaps the day and month of a year-first date', () => {
    expect(findBillDate(['2026-04-03'], 'US')).toBe('2026-04-03');
  });

  it.each([
    ['the entry date of a parking ticket', 'Entry 02/04/2026 22:10'],
    ['an expiry date', 'Offer valid until 30/06/2026 23:59'],
    ['a unit number', 'Shop 1-10-12, Marina Mall'],
  ])('ignores %s', (_title, line) => {
    expect(findBillDate([line, '03/04/2026 07:45'], 'AE')).toBe('2026-04-03');
  });

  it.each([
    ['there is no date', ['Tel 04-337-4400', 'Total 12.50']],
    ['the date does not exist', ['Date 31/02/2026']],
    ['two dates conflict', ['Date 03/04/2026', 'Printed 08/04/2026 14:05']],
  ])('returns null when %s', (_title, lines) => {
    expect(findBillDate(lines, 'AE')).toBeNull();
  });
});
