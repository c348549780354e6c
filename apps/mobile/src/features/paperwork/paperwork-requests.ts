import { isTradeIn, type HistoryEntry, type QueryOutput } from '@phone-shop/domain';
import type { PaperworkRequest } from './create-paperwork';

function listEntryPaperwork(entry: HistoryEntry): PaperworkRequest[] {
  if (entry.kind === 'purchase') {
    return [
      { kind: isTradeIn(entry) ? 'tradeInAgreement' : 'purchaseAgreement', recordId: entry.id },
    ];
  }
  return entry.kind === 'sale' ? [{ kind: 'saleSummary', recordId: entry.id }] : [];
}

export function listTransactionPaperwork(
  transaction: QueryOutput<'transactions.get'>,
): PaperworkRequest[] {
  const requests = listEntryPaperwork(transaction);
  if (transaction.tradeIn) {
    requests.push({ kind: 'tradeInAgreement', recordId: transaction.tradeIn.purchaseId });
  }
  return requests;
}

/** Lists the documents of the device's current cycle, and its history report. */
export function listDevicePaperwork(device: QueryOutput<'devices.get'>): PaperworkRequest[] {
  const cycleRequests = device.history
    .filter(({ id }) => id === device.purchaseId || id === device.saleId)
    .flatMap(listEntryPaperwork);
  return [...cycleRequests, { kind: 'deviceHistory', recordId: device.id }];
}
