import { createCustomer } from './create-customer';
import { eraseCustomer } from './erase-customer';
import { findDuplicateCustomer } from './find-duplicate-customer';
import { getCustomer } from './get-customer';
import { listCustomerTransactions } from './list-customer-transactions';
import { listCustomers } from './list-customers';
import { updateCustomer } from './update-customer';

export const customerQueries = {
  'customers.findDuplicate': findDuplicateCustomer,
  'customers.get': getCustomer,
  'customers.list': listCustomers,
  'customers.listTransactions': listCustomerTransactions,
};

export const customerMutations = {
  'customers.create': createCustomer,
  'customers.erase': eraseCustomer,
  'customers.update': updateCustomer,
};
