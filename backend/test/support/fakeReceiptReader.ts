import type { ExpenseSuggestion } from '@amberlane/contracts';
import type { ReceiptReader } from '../../src/workers/receipt/receiptReader';

/** Omitted fields are null. An Error makes the read reject, and a promise delays it. */
export type FakeReceiptResult = Partial<ExpenseSuggestion> | Promise<Partial<ExpenseSuggestion>> | Error;

export interface FakeReceiptReader extends ReceiptReader {
  setResult(result: FakeReceiptResult): void;
}

export function createFakeReceiptReader(): FakeReceiptReader {
  let currentResult: FakeReceiptResult = {};
  return {
    setResult(result) {
      currentResult = result;
    },
    async readReceipt() {
      if (currentResult instanceof Error) throw currentResult;
      return { amount: null, billDate: null, type: null, ...(await currentResult) };
    },
    close: async () => undefined,
  };
}
