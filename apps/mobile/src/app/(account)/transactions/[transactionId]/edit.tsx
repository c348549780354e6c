export { CorrectTransactionScreen as default } from '../../../../features/transactions/correct-transaction-screen';
