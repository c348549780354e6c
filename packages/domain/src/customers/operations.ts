import { createCustomer } from './create-customer';
import { getCustomer } from './get-customer';
import { listCustomers } from './list-customers';

export const customerQueries = {
  'customers.get': getCustomer,
  'customers.list': listCustomers,
};

export const customerMutations = {
  'customers.create': createCustomer,
};
