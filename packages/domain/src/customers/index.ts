export type { Customer } from './customer-records';
export { redactRejectedInput } from './erase-customer';
export { selectVisibleNationalId } from './visibility';
