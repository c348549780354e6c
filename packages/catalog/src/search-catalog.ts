import { getCatalogModel, listCatalogModels } from './catalog';
import type { CatalogModel } from './catalog-format';
import { getCatalogIndex, type IndexEntry } from './catalog-index';
import { toCodeKey } from './model-codes';
import { MIN_CONFIDENCE, resolveModel } from './resolve-model';
import { tokenizeQuery } from './spelling';
import { tokenizeName } from './tokens';

const MIN_CODE_PREFIX_LENGTH = 4;

function hasTokenPrefix(entry: IndexEntry, prefix: string): boolean {
  return [entry.brandWords, entry.parentBrandWords, ...entry.names].some((tokens) =>
    tokens.some((token) => token.startsWith(prefix)),
  );
}

function findByTokenPrefixes(prefixes: string[]): IndexEntry[] {
  if (prefixes.length === 0) {
    return [];
  }
  return getCatalogIndex().entries.filter((entry) =>
    prefixes.every((prefix) => hasTokenPrefix(entry, prefix)),
  );
}

function findByCodePrefix(prefix: string): IndexEntry[] {
  if (prefix.length < MIN_CODE_PREFIX_LENGTH) {
    return [];
  }
  return getCatalogIndex().entries.filter(({ codeKeys }) =>
    codeKeys.some((codeKey) => codeKey.startsWith(prefix)),
  );
}

/**
 * Returns the models that `search` names, then those that it is the beginning of. Spelling is
 * corrected only if the text as typed matches nothing. A blank `search` returns the whole catalog.
 */
export function searchCatalog(search: string): CatalogModel[] {
  if (search.trim() === '') {
    return listCatalogModels();
  }
  const resolvedModels = resolveModel(search)
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .flatMap(({ catalogModelId }) => getCatalogModel(catalogModelId) ?? []);
  const literalEntries = [
    ...findByTokenPrefixes(tokenizeName(search)),
    ...findByCodePrefix(toCodeKey(search)),
  ];
  const entries =
    literalEntries.length > 0 ? literalEntries : findByTokenPrefixes(tokenizeQuery(search));
  return [...new Set([...resolvedModels, ...entries.map(({ model }) => model)])];
}
