import { EXPENSE_TYPES, type ExpenseType } from '@amberlane/contracts';

// OCR often drops spaces, so only the terms that also occur inside other words have word boundaries.
const PRODUCT_PATTERNS: Record<ExpenseType, RegExp[]> = {
  fuel: [
    /fuel|petrol(?!eum)|diesel|gasoline|unleaded|pump ?(no|#|:)/i,
    /(special|super|e-?plus|\bron|\bulg) ?9[1-8](?![\d.,])/i,
  ],
  parking: [/parking|car ?park|\bvalet\b/i, /\bparkin\b|parkonic|mawaqif/i],
  toll: [/\btolls?\b(?![ -]*free)|toll(gate|way|plaza)/i, /salik|\bdarb\b|fastag|e-?zpass/i],
};

const FUEL_SELLER_PATTERN = /\benoc|eppco|adnoc|\bemarat\b|woqod|petronas|caltex|(service|filling) ?station/i;

/** Returns the expense type, or null when the text has terms of no type or of several. */
export function findExpenseType(lines: string[]): ExpenseType | null {
  const text = lines.join('\n');
  const types = EXPENSE_TYPES.filter((type) => PRODUCT_PATTERNS[type].some((pattern) => pattern.test(text)));
  if (types.length > 1) return null;
  // Fuel stations also sell toll credit, so the seller counts only when no product is named.
  return types[0] ?? (FUEL_SELLER_PATTERN.test(text) ? 'fuel' : null);
}
