import { describe, expect, it } from 'vitest';
import { findTotalAmount } from '../../../src/workers/receipt/findTotalAmount';

describe('findTotalAmount', () => {
  it.each([
    ['a card payment', ['TOTAL AED 120.50', 'VISA 120.50']],
    ['cash minus change', ['TOTAL 120.50', 'CASH 150.00', 'CHANGE 29.50']],
    ['cash and change with misread labels', ['TOTAL 120.50', 'CA5H 150.00', 'CUANGE 29.50']],
    ['change without a leading zero', ['TOTAL 120.50', 'CASH 121.00', 'CHANGE AED .50']],
    ['the tax summary', ['Total 120.50', 'Standard 5% 114.76 5.74']],
    ['subtotal plus tax', ['Sub Total 114.76', 'VAT 5% 5.74', 'Total 120.50']],
    ['an item line', ['Special 95 41.70 L x 2.89 120.50', 'Total 120.50']],
    ['a second total line', ['Total incl. VAT 120.50', 'Amount due 120.50']],
  ])('returns a total confirmed by %s', (_title, lines) => {
    expect(findTotalAmount(lines)).toBe('120.50');
  });

  it.each([
    ['the amount before tax', ['Amount 100.00', 'VAT Amount 5.00', 'Total Amount 105.00']],
    ['the fee before tax', ['Parking fee 100.00', 'VAT 5% 5.00', 'Paid 105.00']],
    ['the included tax', ['Total AED 105.00', 'VAT 5% included 5.00']],
    ['the tax total', ['Total VAT 5.00', 'Total 105.00', 'Card 105.00', 'VAT 5% 100.00 5.00']],
    ['the tax summary', ['Total 105.00', 'Cash 105.00', 'Standard 5% 100.00 5.00', 'Total 100.00 5.00']],
    ['the fuel volume', ['Total Litres 36.33', 'Diesel 105.00', 'Total 105.00']],
    ['the card balance', ['Amount 105.00', 'Card 105.00', 'Card balance 395.00']],
  ])('does not take %s for the total', (_title, lines) => {
    expect(findTotalAmount(lines)).toBe('105.00');
  });

  it.each([
    ['Parking fee AED 4.00', '4.00'],
    ['Amount paid AED 20', '20.00'],
    ['Total: 15 AED', '15.00'],
    ['Toll fare Rs. 65/-', '65.00'],
    ['Total €12,50', '12.50'],
    ['Total 1,250.00', '1250.00'],
    ['Total 1.250,00', '1250.00'],
    ['Total........18.00', '18.00'],
    ['Tota1AED4. 00', '4.00'],
  ])('reads the only amount of a ticket from "%s"', (line, expectedAmount) => {
    expect(findTotalAmount(['Ticket 004512', line])).toBe(expectedAmount);
  });

  it('returns the total after cash rounding', () => {
    const lines = ['Total 80.91', 'Total incl. tax 80.91', 'Rounding -0.01', 'Cash 80.90'];

    expect(findTotalAmount(lines)).toBe('80.90');
  });

  it('reads an amount on the line below its label', () => {
    const lines = ['TOTAL', 'AED 45.00', 'CASH', '50.00', 'CHANGE', '5.00'];

    expect(findTotalAmount(lines)).toBe('45.00');
  });

  it.each([
    ['there is no text', []],
    ['no line confirms the total', ['Water 2.00', 'Diesel 90.00', 'Total 97.00']],
    ['the payment contradicts the total', ['Total 112.46', 'Cash 112.45', 'Change 0.00']],
    ['the only amount has no label', ['Zone 312 A', '14.30']],
    ['the total has lost its decimal point', ['Diesel 31.00', 'Total AED 3100']],
    ['the total has three decimal places', ['Total KWD 5.250', 'Card 5.250']],
    ['the total is zero', ['Total 0.00', 'Paid 0.00']],
    ['the total exceeds the expense limit', ['Total 5,000.01', 'Card 5,000.01']],
  ])('returns null when %s', (_title, lines) => {
    expect(findTotalAmount(lines)).toBeNull();
  });
});
