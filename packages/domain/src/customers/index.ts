export type { Customer } from './customer-records';
export { redactRejectedInput, TRANSACTION_NOTE_OPERATIONS } from './redact-rejected-input';
export { selectVisibleNationalId } from './visibility';
