export { FIXED_CASH_DIRECTIONS } from './cash-schemas';
export { sumCashTotals, type CashSummary, type CashTotals } from './cash-totals';
export type { CashMovement } from './select-cash-movements';
export * from './tables';
export { buildCashVisibilityCondition } from './visibility';
