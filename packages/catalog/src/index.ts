export { getCatalogModel } from './catalog';
export type { CatalogModel } from './catalog-format';
export { MIN_CONFIDENCE, resolveModel, type ModelCandidate } from './resolve-model';
export { searchCatalog } from './search-catalog';
