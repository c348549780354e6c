import { BRANDS, IPHONE_WORD } from './brands';
import { listCatalogModels } from './catalog';
import { isModelCode, type CatalogModel } from './catalog-format';
import { getCodeFamily, toCodeKey } from './model-codes';
import { tokenizeName } from './tokens';

const DEFAULT_UNBRANDED_SCORE = 0.8;

export interface IndexEntry {
  model: CatalogModel;
  catalogIndex: number;
  brandWords: string[];
  parentBrandWords: string[];
  unbrandedScore: number;
  /** The tokens of each of the model's names, without brand words. */
  names: string[][];
  codeKeys: string[];
}

interface CatalogIndex {
  entries: IndexEntry[];
  entriesByToken: Map<string, IndexEntry[]>;
  entriesByCode: Map<string, IndexEntry[]>;
  entriesByCodeFamily: Map<string, IndexEntry[]>;
  /** Every alphabetic token, brand words first. */
  vocabulary: Set<string>;
}

function createEntry(model: CatalogModel, catalogIndex: number): IndexEntry {
  const { words = [], parentWords = [], unbrandedScore } = BRANDS[model.brand] ?? {};
  const brandWords = model.model.startsWith('iPhone') ? [...words, IPHONE_WORD] : words;
  const names = [model.model, ...model.aliases.filter((alias) => !isModelCode(alias))];
  return {
    model,
    catalogIndex,
    brandWords,
    parentBrandWords: parentWords,
    unbrandedScore: unbrandedScore ?? DEFAULT_UNBRANDED_SCORE,
    names: names.map((name) => tokenizeName(name).filter((token) => !brandWords.includes(token))),
    codeKeys: model.aliases.filter(isModelCode).map(toCodeKey),
  };
}

function groupEntries(
  entries: IndexEntry[],
  listKeys: (entry: IndexEntry) => string[],
): Map<string, IndexEntry[]> {
  const groups = new Map<string, IndexEntry[]>();
  for (const entry of entries) {
    for (const key of new Set(listKeys(entry))) {
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  }
  return groups;
}

function buildIndex(): CatalogIndex {
  const entries = listCatalogModels().map(createEntry);
  const entriesByToken = groupEntries(entries, ({ names }) => names.flat());
  const brandWords = Object.values(BRANDS).flatMap(({ words }) => words);
  const nameWords = [...entriesByToken.keys()].map((token) => token.replace(/\d.*/, ''));
  return {
    entries,
    entriesByToken,
    entriesByCode: groupEntries(entries, ({ codeKeys }) => codeKeys),
    entriesByCodeFamily: groupEntries(entries, ({ codeKeys }) =>
      codeKeys.flatMap((codeKey) => getCodeFamily(codeKey) ?? []),
    ),
    vocabulary: new Set([IPHONE_WORD, ...brandWords, ...nameWords.filter(Boolean)]),
  };
}

let cachedIndex: CatalogIndex | undefined;

/** Builds the index on the first call. */
export function getCatalogIndex(): CatalogIndex {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}

export function isBrandWordOf(entry: IndexEntry, token: string): boolean {
  return entry.brandWords.includes(token) || entry.parentBrandWords.includes(token);
}
