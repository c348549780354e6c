export type { Settlement } from './correct-sale';
export type { SaleDetails } from './sale-details';
export { calculateBalanceKurus, calculateRefundKurus } from './settlement';
