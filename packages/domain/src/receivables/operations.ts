import { addPayment } from './add-payment';
import { deletePayment } from './delete-payment';
import { listReceivables } from './list-receivables';

export const receivableQueries = { 'receivables.list': listReceivables };

export const receivableMutations = { 'payments.add': addPayment, 'payments.delete': deletePayment };
