export { FIXED_CASH_DIRECTIONS } from './cash-schemas';
export type { CashSummary, CashTotals } from './cash-totals';
export type { CashMovement } from './select-cash-movements';
export * from './tables';
export { buildCashVisibilityCondition } from './visibility';
