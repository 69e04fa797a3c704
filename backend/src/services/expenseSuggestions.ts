import { type ExpenseSuggestion, getLocalDate, parseAmount, validateBillDate } from '@amberlane/contracts';
import type { Dependencies } from '../dependencies';
import { getExpensePhoto } from './expenses';
import { getMediaPath } from './mediaStorage';

const EMPTY_SUGGESTION: ExpenseSuggestion = { amount: null, billDate: null, type: null };

/** A value that the form would reject is probably misread, and is of no use to the driver either way. */
function removeInvalidValues(
  { amount, billDate, type }: ExpenseSuggestion,
  today: string,
): ExpenseSuggestion {
  const parsedAmount = parseAmount(amount ?? '');
  return {
    amount: 'amount' in parsedAmount ? parsedAmount.amount : null,
    billDate: billDate && !validateBillDate(billDate, today) ? billDate : null,
    type,
  };
}

export async function suggestExpenseFields(
  { config, database, logger, receiptReader }: Dependencies,
  driverId: string,
  photoUrl: string,
): Promise<ExpenseSuggestion> {
  const photo = await getExpensePhoto(database, driverId, photoUrl);
  try {
    const suggestion = await receiptReader.readReceipt(getMediaPath(config.mediaDirectory, photo.id));
    return removeInvalidValues(suggestion, getLocalDate(Date.now(), config.salon.timeZone));
  } catch (error) {
    logger.warn({ error, mediaId: photo.id }, 'Receipt reader failed');
    return EMPTY_SUGGESTION;
  }
}
