import type { ExpenseSuggestion } from '@amberlane/contracts';

export interface ReceiptReader {
  /** Reads the JPEG at `photoPath`. Rejects when the worker crashes or exceeds its timeout. */
  readReceipt(photoPath: string): Promise<ExpenseSuggestion>;
  close(): Promise<void>;
}
