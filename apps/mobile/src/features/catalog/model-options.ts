import { searchCatalog, type CatalogModel } from '@phone-shop/catalog';
import {
  getDeviceName,
  normalizeSearchText,
  splitSearchWords,
  type ModelChoice,
} from '@phone-shop/domain';

const MAX_RECENT_MODEL_COUNT = 6;

export interface ModelOption {
  id: string;
  section: 'recent' | 'catalog' | 'typed';
  model: ModelChoice;
}

export function toModelChoice({ id, type, brand, model }: CatalogModel): ModelChoice {
  return { catalogModelId: id, type, brand, modelText: model };
}

/** Lists the recent models that match `search`, then the other matches of the catalog. */
export function listModelOptions(search: string, recentModels: ModelChoice[]): ModelOption[] {
  const catalogModels = searchCatalog(search);
  const catalogIds = new Set(catalogModels.map(({ id }) => id));
  const searchWords = splitSearchWords(search);

  function isMatch(model: ModelChoice): boolean {
    const name = normalizeSearchText(getDeviceName(model));
    return (
      catalogIds.has(model.catalogModelId ?? '') || searchWords.every((word) => name.includes(word))
    );
  }

  function isBestMatch(model: ModelChoice): boolean {
    return searchWords.length > 0 && model.catalogModelId === catalogModels[0]?.id;
  }

  const recentOptions = recentModels
    .filter(isMatch)
    .sort((left, right) => Number(isBestMatch(right)) - Number(isBestMatch(left)))
    .slice(0, MAX_RECENT_MODEL_COUNT)
    .map((model): ModelOption => ({
      id: `recent/${getDeviceName(model)}`,
      section: 'recent',
      model,
    }));
  const recentIds = new Set(recentOptions.map(({ model }) => model.catalogModelId));
  const catalogOptions = catalogModels
    .filter(({ id }) => !recentIds.has(id))
    .map((model): ModelOption => ({
      id: model.id,
      section: 'catalog',
      model: toModelChoice(model),
    }));
  return [...recentOptions, ...catalogOptions];
}
