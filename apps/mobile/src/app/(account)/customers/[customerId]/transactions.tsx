export { CustomerTransactionsScreen as default } from '../../../../features/customers/customer-transactions-screen';
