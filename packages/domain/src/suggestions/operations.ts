import { findLastPrice } from './find-last-price';
import { findModelByImei } from './find-model-by-imei';
import { listRecentModels } from './list-recent-models';

export const suggestionQueries = {
  'suggestions.lastPrice': findLastPrice,
  'suggestions.modelByImei': findModelByImei,
  'suggestions.recentModels': listRecentModels,
};
