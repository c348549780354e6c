export { EditCustomerScreen as default } from '../../../../features/customers/edit-customer-screen';
