import { BRANDS } from './brands';
import { getCatalogIndex, isBrandWordOf, type IndexEntry } from './catalog-index';
import { isUnambiguousCode } from './model-codes';
import type { ModelQuery } from './parse-query';
import { DESCRIPTIVE_WORDS, tokenizeQuery } from './spelling';

const BRANDED_SCORE = 0.97;
const PARENT_BRANDED_SCORE = 0.95;
// One extra or missing token, such as "pro", is enough to take a score below 0.5.
const EXTRA_TOKEN_FACTOR = 0.45;
const MISSING_TOKEN_FACTOR = 0.42;
const WORD_ORDER_FACTOR = 0.45;
const OPTIONAL_TOKEN_FACTOR = 0.94;

/** Tokens that people leave out of a name: a release year, a screen size or an edition. */
const OPTIONAL_TOKEN_PATTERN = /^(20[12]\d|\d+\.\d|series|z|nfc|edition)$/;
const NETWORK_PATTERN = /^[45]g$/;

/** Each names a series before the number and a variant after it: "Nova Lite 2", "Nova 2 Lite". */
const ORDER_SENSITIVE_WORDS = ['lite', 'play', 'neo', 'go'];

function isOptionalToken(entry: IndexEntry, token: string): boolean {
  if (NETWORK_PATTERN.test(token)) {
    return !BRANDS[entry.model.brand]?.requiresNetwork;
  }
  return OPTIONAL_TOKEN_PATTERN.test(token);
}

function isBeforeNumber(tokens: string[], word: string): boolean {
  const numberIndex = tokens.findIndex((token) => /\d/.test(token) && !NETWORK_PATTERN.test(token));
  return tokens.indexOf(word) < numberIndex;
}

function hasOtherWordOrder(nameTokens: string[], queryTokens: string[]): boolean {
  return ORDER_SENSITIVE_WORDS.some(
    (word) =>
      nameTokens.includes(word) &&
      queryTokens.includes(word) &&
      isBeforeNumber(nameTokens, word) !== isBeforeNumber(queryTokens, word),
  );
}

function getBrandScore(entry: IndexEntry, queryTokens: string[]): number {
  if (queryTokens.some((token) => entry.brandWords.includes(token))) {
    return BRANDED_SCORE;
  }
  const hasParentBrand = queryTokens.some((token) => entry.parentBrandWords.includes(token));
  return hasParentBrand ? PARENT_BRANDED_SCORE : entry.unbrandedScore;
}

function scoreName(entry: IndexEntry, nameTokens: string[], queryTokens: string[]): number {
  let score = getBrandScore(entry, queryTokens);
  for (const token of queryTokens) {
    const isImpliedNetwork = token === '4g' && !nameTokens.includes('5g');
    const isExpected = nameTokens.includes(token) || isBrandWordOf(entry, token);
    if (!isExpected && !isImpliedNetwork && !DESCRIPTIVE_WORDS.has(token)) {
      score *= EXTRA_TOKEN_FACTOR;
    }
  }
  for (const token of nameTokens) {
    if (!queryTokens.includes(token)) {
      score *= isOptionalToken(entry, token) ? OPTIONAL_TOKEN_FACTOR : MISSING_TOKEN_FACTOR;
    }
  }
  return hasOtherWordOrder(nameTokens, queryTokens) ? score * WORD_ORDER_FACTOR : score;
}

/** Scores each model that shares a token with the query, by its best name and phrase. */
export function scoreNames({ brandTokens, phrases }: ModelQuery): Map<IndexEntry, number> {
  const { entriesByToken } = getCatalogIndex();
  const scores = new Map<IndexEntry, number>();
  for (const phrase of phrases) {
    const nameWords = phrase.split(/[ ()]/).filter((word) => !isUnambiguousCode(word));
    const queryTokens = [...new Set([...brandTokens, ...tokenizeQuery(nameWords.join(' '))])];
    for (const entry of new Set(queryTokens.flatMap((token) => entriesByToken.get(token) ?? []))) {
      const nameScores = entry.names.map((nameTokens) => scoreName(entry, nameTokens, queryTokens));
      scores.set(entry, Math.max(scores.get(entry) ?? 0, ...nameScores));
    }
  }
  return scores;
}
