import { createWorkerRunner } from '../createWorkerRunner';
import { findBillDate } from './findBillDate';
import { findExpenseType } from './findExpenseType';
import { findTotalAmount } from './findTotalAmount';
import type { ReceiptReader } from './receiptReader';
import type * as receiptWorker from './receiptWorker';

export const RECEIPT_WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface ReceiptReaderOptions {
  /** The salon's ISO 3166-1 alpha-2 code. It decides whether 03/04 is in March or in April. */
  country: string;
}

export function createReceiptReader({ country }: ReceiptReaderOptions): ReceiptReader {
  const runner = createWorkerRunner<typeof receiptWorker>({
    moduleUrl: new URL('./receiptWorker.js', import.meta.url),
    taskTimeoutMs: 30_000,
    maxPendingTaskCount: 4,
    // The OCR library's memory grows with each photo, and only the end of its process releases it.
    maxTaskCountPerWorker: 25,
    idleTimeoutMs: RECEIPT_WORKER_IDLE_TIMEOUT_MS,
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });

  return {
    async readReceipt(photoPath) {
      const lines = await runner.runTask('recognizeLines', photoPath);
      return {
        amount: findTotalAmount(lines),
        billDate: findBillDate(lines, country),
        type: findExpenseType(lines),
      };
    },
    close: runner.close,
  };
}
