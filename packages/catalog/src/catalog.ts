import { CATALOG_TEXT } from '../data/catalog';
import { parseCatalogLine, type CatalogModel } from './catalog-format';

let modelsById: Map<string, CatalogModel> | undefined;

// The catalog is bundled as one string, so importing this module parses nothing.
function getModelsById(): Map<string, CatalogModel> {
  if (!modelsById) {
    const models = CATALOG_TEXT.trim().split('\n').map(parseCatalogLine);
    modelsById = new Map(models.map((model) => [model.id, model]));
  }
  return modelsById;
}

export function getCatalogModel(id: string): CatalogModel | undefined {
  return getModelsById().get(id);
}

export function listCatalogModels(): CatalogModel[] {
  return [...getModelsById().values()];
}
