export type { Customer } from './customer-records';
export { selectVisibleNationalId } from './visibility';
