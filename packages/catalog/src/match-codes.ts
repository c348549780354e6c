import { isBrandWord } from './brands';
import { getCatalogIndex, isBrandWordOf, type IndexEntry } from './catalog-index';
import { getCodeFamily, isUnambiguousCode, toCodeKey } from './model-codes';
import type { ModelQuery } from './parse-query';
import { DESCRIPTIVE_WORDS, tokenizeQuery } from './spelling';

/**
 * `family` means that the catalog has the code only with another regional suffix, and
 * `sharedFamily` that several models have it that way.
 */
export type CodeMatch = 'exact' | 'family' | 'sharedFamily';

interface CodeMatches {
  matches: Map<IndexEntry, CodeMatch>;
  /** True if the query has a name besides its codes and brand. */
  hasName: boolean;
}

function matchWord(word: string, brandTokens: string[]): [IndexEntry, CodeMatch][] {
  const { entriesByCode, entriesByCodeFamily } = getCatalogIndex();
  const codeKey = toCodeKey(word);
  const codeBrandTokens = codeKey.startsWith('sm') ? ['samsung'] : brandTokens;

  function filterByBrand(entries: IndexEntry[] = []): IndexEntry[] {
    return codeBrandTokens.length === 0
      ? entries
      : entries.filter((entry) => codeBrandTokens.some((token) => isBrandWordOf(entry, token)));
  }

  const exactEntries = filterByBrand(entriesByCode.get(codeKey));
  if (exactEntries.length > 0) {
    return exactEntries.map((entry) => [entry, 'exact']);
  }
  const familyEntries = filterByBrand(entriesByCodeFamily.get(getCodeFamily(codeKey) ?? ''));
  return familyEntries.map((entry) => [
    entry,
    familyEntries.length > 1 ? 'sharedFamily' : 'family',
  ]);
}

export function matchCodes(query: ModelQuery): CodeMatches {
  const text = query.phrases.join(' ');
  const brandTokens = [...query.brandTokens, ...tokenizeQuery(text).filter(isBrandWord)];
  const matches = new Map<IndexEntry, CodeMatch>();
  const nameWords: string[] = [];
  for (const word of text.split(/[ (),]+/)) {
    const wordMatches = matchWord(word, brandTokens);
    if (wordMatches.length === 0 && !isUnambiguousCode(word)) {
      nameWords.push(word);
    }
    for (const [entry, match] of wordMatches) {
      matches.set(entry, matches.get(entry) === 'exact' ? 'exact' : match);
    }
  }
  const hasName = tokenizeQuery(nameWords.join(' ')).some(
    (token) => !isBrandWord(token) && !DESCRIPTIVE_WORDS.has(token),
  );
  return { matches, hasName };
}
