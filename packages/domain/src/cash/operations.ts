import { addCashEntry } from './add-cash-entry';
import { correctCashEntry } from './correct-cash-entry';
import { deleteCashEntry } from './delete-cash-entry';
import { getCashMovement } from './get-cash-movement';
import { getCashSummary } from './get-cash-summary';
import { listCashMovements } from './list-cash-movements';

export const cashQueries = {
  'cash.get': getCashMovement,
  'cash.list': listCashMovements,
  'cash.summary': getCashSummary,
};

export const cashMutations = {
  'cash.add': addCashEntry,
  'cash.delete': deleteCashEntry,
  'cash.update': correctCashEntry,
};
