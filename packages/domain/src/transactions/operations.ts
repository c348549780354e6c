import { deleteTransaction } from './delete-transaction';
import { getTransaction } from './get-transaction';
import { updateTransaction } from './update-transaction';

export const transactionQueries = {
  'transactions.get': getTransaction,
};

export const transactionMutations = {
  'transactions.delete': deleteTransaction,
  'transactions.update': updateTransaction,
};
