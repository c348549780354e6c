import { isDeepStrictEqual } from 'node:util';
import type { PullRequest, PullResponse, PushRequest, PushResponse } from '@phone-shop/domain';
import { findMembership, type RunContext } from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';
import type { ApiRequest, ApiResponse } from '../simulation-server';
import { getVisibleRows } from './visibility';

const EXPECTED_STATUS_CODES = [200, 401, 403];

function checkPush(run: RunContext, request: PushRequest, response: PushResponse) {
  if (response.status !== 'processed') {
    return;
  }
  // The sync client also creates mutations by itself, when it resubmits after a restore.
  request.mutations.forEach((mutation) => run.mutations.set(mutation.id, mutation));

  for (const outcome of response.outcomes) {
    const firstOutcome = run.model.outcomes.get(outcome.mutationId) ?? outcome;
    run.model.outcomes.set(outcome.mutationId, firstOutcome);
    if (!isDeepStrictEqual(outcome, firstOutcome)) {
      run.violations.push(
        `Executed twice: ${JSON.stringify(firstOutcome)}, then ${JSON.stringify(outcome)}`,
      );
    }
  }
}

function checkPull(
  run: RunContext,
  phone: SimulatedPhone,
  { storeId }: PullRequest,
  response: PullResponse,
) {
  if (response.status !== 'page') {
    return;
  }
  if (response.cursor.position) {
    run.events.push('pullPartialPage');
  }
  const member = findMembership(run, phone, storeId);
  for (const { tableName, columns, rows } of response.tables) {
    const sentRows = rows.map((values) =>
      Object.fromEntries(columns.map((column, index) => [column, values[index]])),
    );
    if (!isDeepStrictEqual(sentRows, getVisibleRows(tableName, sentRows, member))) {
      run.violations.push(`Leak: user=${phone.user.name} received hidden tableName=${tableName}`);
    }
  }
}

/** Checks a response as it leaves the server, and records its outcomes in the model. */
export function checkResponse(
  run: RunContext,
  phone: SimulatedPhone,
  { url, body }: ApiRequest,
  response: ApiResponse,
) {
  if (!EXPECTED_STATUS_CODES.includes(response.statusCode)) {
    run.violations.push(`Unexpected response: url=${url}, body=${response.body}`);
  }
  const output = JSON.parse(response.body).result?.data;
  if (output && url === '/trpc/sync.push') {
    checkPush(run, JSON.parse(body), output);
  }
  if (output && url === '/trpc/sync.pull') {
    checkPull(run, phone, JSON.parse(body), output);
  }
}
