import { getBestModels } from './get-best-models';
import { getProfitSummary } from './get-profit-summary';
import { getStockSummary } from './get-stock-summary';

export const insightQueries = {
  'insights.getBestModels': getBestModels,
  'insights.getStock': getStockSummary,
  'insights.getSummary': getProfitSummary,
};
