import type { IndexEntry } from './catalog-index';
import { matchCodes, type CodeMatch } from './match-codes';
import { parseQuery } from './parse-query';
import { scoreNames } from './score-names';

/** Below this confidence, a candidate is only similar and the user picks from the catalog. */
export const MIN_CONFIDENCE = 0.5;

const MAX_CANDIDATE_COUNT = 3;
const MAX_TEXT_LENGTH = 1000;
/** Excludes a name that differs in two tokens or more. */
const MIN_CANDIDATE_SCORE = 0.25;
/** Scores within this distance of the best one make a query ambiguous. */
const AMBIGUITY_MARGIN = 0.025;
const AMBIGUITY_FACTOR = 0.7;

const CODE_SCORES = {
  exact: { withSameName: 1, withoutName: 0.97, withOtherName: 0.7 },
  family: { withSameName: 0.98, withoutName: 0.78, withOtherName: 0.48 },
  sharedFamily: { withSameName: 0.98, withoutName: 0.48, withOtherName: 0.4 },
};

export interface ModelCandidate {
  catalogModelId: string;
  confidence: number;
}

interface ScoredEntry {
  entry: IndexEntry;
  score: number;
}

function scoreCode(match: CodeMatch, nameScore: number, hasName: boolean): number {
  const { withSameName, withoutName, withOtherName } = CODE_SCORES[match];
  if (nameScore >= MIN_CONFIDENCE) {
    // The name's score breaks a tie between models that share the code.
    return withSameName - (1 - nameScore) / 100;
  }
  return hasName ? withOtherName : withoutName;
}

function rankEntries(text: string): ScoredEntry[] {
  const query = parseQuery(text.slice(0, MAX_TEXT_LENGTH));
  const scores = scoreNames(query);
  const { matches, hasName } = matchCodes(query);
  for (const [entry, match] of matches) {
    scores.set(entry, scoreCode(match, scores.get(entry) ?? 0, hasName));
  }
  return [...scores]
    .map(([entry, score]) => ({ entry, score }))
    .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
    .sort(
      (left, right) =>
        right.score - left.score || left.entry.catalogIndex - right.entry.catalogIndex,
    );
}

function isAmbiguous([best, ...others]: ScoredEntry[]): boolean {
  if (!best) {
    return false;
  }
  return others
    .filter(({ score }) => score >= MIN_CONFIDENCE)
    .some(
      ({ entry, score }) =>
        entry.model.brand !== best.entry.model.brand || best.score - score < AMBIGUITY_MARGIN,
    );
}

/** Returns up to three catalog models for a registry text, a model code or a typed name. */
export function resolveModel(text: string): ModelCandidate[] {
  const ranking = rankEntries(text).slice(0, MAX_CANDIDATE_COUNT);
  return ranking.map(({ entry, score }, index) => {
    const isUniqueBest = index === 0 && !isAmbiguous(ranking);
    const confidence = isUniqueBest ? score : score * AMBIGUITY_FACTOR;
    return { catalogModelId: entry.model.id, confidence: Math.round(confidence * 100) / 100 };
  });
}
