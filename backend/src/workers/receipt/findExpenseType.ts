import { EXPENSE_TYPES, type ExpenseType } from '@amberlane/contracts';

// OCR often drops spaces, so only terms that occur inside other words need a word boundary.
const TYPE_PATTERNS: Record<ExpenseType, RegExp> = {
  fuel: /fuel|petrol(?!eum\s*jelly)|diesel|gasoline|unleaded|\bpump\s*(no|#|:)|(special|super|e-?plus|\bron|\bulg)\s*9[1-8](?![\d.,])|\b(enoc|eppco|adnoc|emarat|cafu|woqod|petronas|caltex)\b/i,
  parking: /parking|car\s*park|\b(valet|parkin|parkonic|mawaqif)\b/i,
  toll: /\btolls?\b(?![\s-]*free)|toll(gate|way|plaza)|\b(salik|darb|fastag|e-?zpass)\b/i,
};

/** Returns the expense type when the text has terms of exactly one type. */
export function findExpenseType(lines: string[]): ExpenseType | null {
  const [type, ...otherTypes] = EXPENSE_TYPES.filter((candidate) =>
    lines.some((line) => TYPE_PATTERNS[candidate].test(line)),
  );
  return type && otherTypes.length === 0 ? type : null;
}
