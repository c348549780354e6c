import { parseArgs } from 'node:util';
import { MIN_CONFIDENCE, resolveModel, type ModelCandidate } from '../src';
import {
  isNetworkOrSimVariant,
  readReferenceCases,
  readTypedCases,
  type AccuracyCase,
} from './accuracy-cases';

const CONFIDENCE_BOUNDS = [0.9, 0.7, MIN_CONFIDENCE, 0];

interface Outcome extends AccuracyCase {
  candidate: ModelCandidate | undefined;
  durationMs: number;
}

function runCase(accuracyCase: AccuracyCase): Outcome {
  const startTime = performance.now();
  const [candidate] = resolveModel(accuracyCase.text);
  return { ...accuracyCase, candidate, durationMs: performance.now() - startTime };
}

function hasExpectedCandidate({ expectedIds, candidate }: Outcome): boolean {
  return candidate !== undefined && expectedIds.includes(candidate.catalogModelId);
}

function getConfidenceBound({ candidate }: Outcome): number | undefined {
  return CONFIDENCE_BOUNDS.find((bound) => (candidate?.confidence ?? 0) >= bound);
}

function isCorrect(outcome: Outcome): boolean {
  return outcome.expectedIds.length > 0
    ? hasExpectedCandidate(outcome)
    : getConfidenceBound(outcome) === 0;
}

function printRate(label: string, results: boolean[]): void {
  const correctCount = results.filter(Boolean).length;
  const percent = ((100 * correctCount) / results.length).toFixed(1);
  console.log(`${label}: ${correctCount}/${results.length} (${percent}%)`);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { tuning: { type: 'boolean' } },
});
const [referencePath] = positionals;
if (!referencePath) {
  throw new Error('Usage: measure-accuracy.ts <CSV of brand,marketing_name,model_code> [--tuning]');
}

const firstCall = runCase({ group: 'First call', text: 'iPhone 13', expectedIds: [] });
const cases = values.tuning
  ? readReferenceCases(referencePath, 'tuning')
  : [...readReferenceCases(referencePath, 'held-out'), ...readTypedCases()];
const outcomes = cases.map(runCase);
const failures = outcomes.filter((outcome) => !isCorrect(outcome));

// Failures of the held-out split are never printed, so that nobody tunes to them.
if (values.tuning) {
  for (const { group, text, expectedIds, candidate } of failures) {
    console.log(
      [group, text, expectedIds[0], candidate?.catalogModelId, candidate?.confidence].join(' | '),
    );
  }
}
for (const group of new Set(outcomes.map((outcome) => outcome.group))) {
  printRate(group, outcomes.filter((outcome) => outcome.group === group).map(isCorrect));
}
printRate(
  'Confident answers for a missing name that differ only in a network or SIM word',
  failures
    .filter(({ expectedIds }) => expectedIds.length === 0)
    .map(({ text, candidate }) => isNetworkOrSimVariant(text, candidate?.catalogModelId ?? '')),
);
for (const bound of CONFIDENCE_BOUNDS) {
  const bandOutcomes = outcomes.filter((outcome) => getConfidenceBound(outcome) === bound);
  printRate(
    `Precision of the confidence band from ${bound}`,
    bandOutcomes.map(hasExpectedCandidate),
  );
}
const durationsMs = outcomes
  .map(({ durationMs }) => durationMs)
  .sort((left, right) => left - right);
for (const percentile of [50, 99]) {
  const durationMs = durationsMs[Math.floor((durationsMs.length * percentile) / 100)];
  console.log(`p${percentile}: ${durationMs?.toFixed(2)} ms`);
}
console.log(`First call, with parsing and indexing: ${firstCall.durationMs.toFixed(0)} ms`);
