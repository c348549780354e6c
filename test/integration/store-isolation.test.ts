import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { isMutationPath } from '../../apps/server/src/api/register-api';
import { AUTHENTICATED_CASES } from './cases';
import { callEndpoint } from './support/call-endpoint';
import { replaceField } from './support/input-fields';
import { createValidCall, setUpSharedServer } from './support/shared-server';
import { dumpStoreRows, listStoredIdFields } from './support/stored-rows';

const MUTATION_CASES = AUTHENTICATED_CASES.filter(({ name }) => isMutationPath(name));

const server = setUpSharedServer();

/** Sends the call once for each of `fields`, with only that field replaced. */
async function callWithEachField({ name, owner, input }, fields) {
  const responses = {};
  for (const field of fields) {
    const { outcome, text } = await callEndpoint(server, owner, name, replaceField(input, field));
    responses[field.path.join('.')] = { outcome, text: text?.replaceAll(field.value, '<id>') };
  }
  return responses;
}

it.each(AUTHENTICATED_CASES)(
  "$name treats another store's id as an unknown id",
  async (endpointCase) => {
    const call = await createValidCall(server, endpointCase);
    const otherCall = await createValidCall(server, endpointCase);
    const foreignFields = await listStoredIdFields(server, otherCall.input);
    const unknownFields = foreignFields.map(({ path }) => ({ path, value: randomUUID() }));
    const expectedResponses = await callWithEachField(call, unknownFields);
    const expectedRows = await dumpStoreRows(server, otherCall.owner);

    const responses = await callWithEachField(call, foreignFields);

    expect(responses).toEqual(expectedResponses);
    expect(await dumpStoreRows(server, otherCall.owner)).toEqual(expectedRows);
  },
);

it.each(MUTATION_CASES)(
  '$name does not overwrite a row that it created in another store',
  async (endpointCase) => {
    const call = await createValidCall(server, endpointCase);
    const otherCall = await createValidCall(server, endpointCase);
    await callEndpoint(server, otherCall.owner, otherCall.name, otherCall.input);
    const expectedRows = await dumpStoreRows(server, otherCall.owner);

    await callWithEachField(call, await listStoredIdFields(server, otherCall.input));

    expect(await dumpStoreRows(server, otherCall.owner)).toEqual(expectedRows);
  },
);
