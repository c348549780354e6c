export type { HistoryEntry } from './device-history';
export type { Payment } from './payments';
export * from './tables';
export { selectVisiblePrice } from './visibility';
