export { NewCustomerScreen as default } from '../../../features/customers/new-customer-screen';
