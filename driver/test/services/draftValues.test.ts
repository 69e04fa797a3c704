import { expect, it } from 'vitest';
import { applySuggestion, getDefaultValues } from '../../src/services/expenses/draftValues';

const TODAY = '2027-01-12';
const SUGGESTION = { type: 'fuel', amount: '120.50', billDate: '2027-01-11' } as const;

it('fills and marks each untouched field', () => {
  const values = applySuggestion(getDefaultValues(TODAY), SUGGESTION, TODAY);

  expect(values).toEqual({
    ...SUGGESTION,
    note: '',
    sources: { type: 'photo', amount: 'photo', billDate: 'photo' },
  });
});

it('keeps what the driver entered', () => {
  const typedValues = {
    ...getDefaultValues(TODAY),
    amount: '99',
    note: 'Full tank',
    sources: { amount: 'driver' },
  } as const;

  const values = applySuggestion(typedValues, SUGGESTION, TODAY);

  expect(values).toMatchObject({ amount: '99', note: 'Full tank', sources: { amount: 'driver' } });
});

it('clears the suggestions of a replaced photo', () => {
  const suggestedValues = applySuggestion(getDefaultValues(TODAY), SUGGESTION, TODAY);

  const values = applySuggestion(suggestedValues, { type: null, amount: null, billDate: null }, TODAY);

  expect(values).toEqual(getDefaultValues(TODAY));
});

it('keeps the default date of a draft from an earlier day', () => {
  const values = applySuggestion(getDefaultValues('2027-01-10'), { ...SUGGESTION, billDate: null }, TODAY);

  expect(values.billDate).toBe('2027-01-10');
});
