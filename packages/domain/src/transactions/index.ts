export type { HistoryEntry } from './device-history';
export type { Payment } from './payments';
export * from './tables';
export { selectVisiblePrice } from './visibility';
export { STATUS_AFTER_TRANSACTION } from './device-state';
export { getDeletionRefusal } from './revert-transaction';
export { isTradeIn } from './transaction-records';
export { getEditableFields } from './update-transaction';
