import { ERROR_HTTP_STATUSES, type ErrorCode } from '@phone-shop/domain';
import { checkResponse } from '../checks/check-response';
import type { RunContext } from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';
import type { ApiRequest } from '../simulation-server';
import { runRandomStep, type WeightedSteps } from './step';

const FAILED_PUSH_COUNT = 3;
const MAX_REQUESTS_PER_SYNC = 100;
const MAX_STATEMENTS_BEFORE_FAILURE = 20;

async function sendToServer(run: RunContext, phone: SimulatedPhone, request: ApiRequest) {
  const response = await run.server.handleRequest(request);
  checkResponse(run, phone, request, response);
  return response;
}

function createErrorResponse(code: ErrorCode) {
  const httpStatus = ERROR_HTTP_STATUSES[code];
  const error = { code: -32603, message: 'Injected fault', data: { code, httpStatus } };
  return { statusCode: httpStatus, body: JSON.stringify({ error }) };
}

async function deliverRequest(run: RunContext, phone: SimulatedPhone) {
  phone.exchange.response = await sendToServer(run, phone, phone.exchange.request);
}

function dropRequest(_run: RunContext, phone: SimulatedPhone) {
  return phone.failRequest();
}

/** The phone times out, and the request arrives at a later step. */
function delayRequest(run: RunContext, phone: SimulatedPhone) {
  run.delayedRequests.push({ phone, request: phone.exchange.request });
  return phone.failRequest();
}

/** The request arrives now, and again at a later step. */
function repeatRequest(run: RunContext, phone: SimulatedPhone) {
  run.delayedRequests.push({ phone, request: phone.exchange.request });
  return deliverRequest(run, phone);
}

function refuseRequest({ random }: RunContext, phone: SimulatedPhone) {
  const code = random.pickItem(['RATE_LIMITED', 'INTERNAL_ERROR', 'SERVICE_UNAVAILABLE']);
  return phone.receiveResponse(createErrorResponse(code));
}

function deliverResponse(_run: RunContext, phone: SimulatedPhone) {
  return phone.receiveResponse(phone.exchange.response);
}

function dropResponse(_run: RunContext, phone: SimulatedPhone) {
  return phone.failRequest();
}

/** One SQLite statement fails while the phone handles the response. */
async function failStorage(run: RunContext, phone: SimulatedPhone) {
  phone.statementsUntilFailure = run.random.pickInteger(0, MAX_STATEMENTS_BEFORE_FAILURE);
  await deliverResponse(run, phone);
  const hasFailed = phone.statementsUntilFailure < 0;
  phone.statementsUntilFailure = Infinity;
  return hasFailed ? undefined : false;
}

const REQUEST_STEPS: WeightedSteps = [
  [deliverRequest, 20],
  [repeatRequest, 2],
  [delayRequest, 1],
  [dropRequest, 1],
  [refuseRequest, 1],
];

const RESPONSE_STEPS: WeightedSteps = [
  [deliverResponse, 15],
  [dropResponse, 2],
  [failStorage, 3],
];

/** Moves the phone's sync one message forward. Any other step can run before the next message. */
export function advanceSync(run: RunContext, phone: SimulatedPhone) {
  if (!phone.exchange) {
    return phone.startSync(run.random.pickBoolean(70) ? run.storeIds[0] : undefined);
  }
  return runRandomStep(run, phone, phone.exchange.response ? RESPONSE_STEPS : REQUEST_STEPS);
}

export async function deliverDelayedRequest(run: RunContext) {
  const delayed = run.random.pickItem(run.delayedRequests);
  if (!delayed) {
    return false;
  }
  run.delayedRequests = run.delayedRequests.filter((other) => other !== delayed);
  await sendToServer(run, delayed.phone, delayed.request);
}

/** Answers every push of the oldest mutation with a 500, until it leaves the queue. */
export async function failPushes(run: RunContext, phone: SimulatedPhone) {
  if (phone.exchange || phone.client.state.getState().queuedCount === 0) {
    return false;
  }
  for (let attemptIndex = 0; attemptIndex < FAILED_PUSH_COUNT && !phone.exchange; attemptIndex++) {
    await phone.startSync(run.storeIds[0]);
    while (phone.exchange?.request.url === '/trpc/sync.push') {
      await phone.receiveResponse(createErrorResponse('INTERNAL_ERROR'));
    }
  }
}

/** Finishes the sync in progress, or runs a whole one, without faults. */
export async function completeSync(run: RunContext, phone: SimulatedPhone) {
  if (!phone.exchange) {
    await phone.startSync();
  }
  for (let requestCount = 0; phone.exchange; requestCount++) {
    if (requestCount === MAX_REQUESTS_PER_SYNC) {
      throw new Error(`user=${phone.user.name} still syncs after requestCount=${requestCount}`);
    }
    const { request, response } = phone.exchange;
    await phone.receiveResponse(response ?? (await sendToServer(run, phone, request)));
  }
}
