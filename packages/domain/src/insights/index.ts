export { AGE_BANDS, getStockedRange, type AgeBand } from './age-bands';
export type { ModelPerformance } from './get-best-models';
export type { ProfitSummary } from './get-profit-summary';
