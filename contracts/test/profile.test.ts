import { expect, it } from 'vitest';
import { getDocumentValidity } from '../src';

it.each([
  ['2026-12-31', 'expired'],
  ['2027-01-01', 'expiring'],
  ['2027-01-31', 'expiring'],
  ['2027-02-01', 'valid'],
])('treats a document with expiry %s as %s on 2027-01-01', (expiry, expectedStatus) => {
  expect(getDocumentValidity(expiry, '2027-01-01').status).toBe(expectedStatus);
});
