export { TransactionResultScreen as default } from '../../../../features/transactions/transaction-result-screen';
