export { TransactionScreen as default } from '../../../../features/transactions/transaction-screen';
