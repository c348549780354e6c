import { mutations } from '@phone-shop/domain';
import type { RunResult } from './run-simulation';

/** Counts the server's final outcomes for every mutation in the registry. */
export function countOutcomes(results: RunResult[]) {
  const names = Object.keys(mutations).sort();
  const counts = Object.fromEntries(names.map((name) => [name, { applied: 0, rejected: 0 }]));
  for (const { name, status } of results.flatMap(({ outcomes }) => outcomes)) {
    counts[name][status]++;
  }
  return counts;
}

/** Counts each step and fault, and the runs in which it occurred. */
export function countEvents(results: RunResult[]) {
  const allEvents = results.flatMap(({ events }) => events);
  const entries = [...new Set(allEvents)].sort().map((name) => [
    name,
    {
      total: allEvents.filter((event) => event === name).length,
      runs: results.filter(({ events }) => events.includes(name)).length,
    },
  ]);
  return Object.fromEntries(entries);
}
