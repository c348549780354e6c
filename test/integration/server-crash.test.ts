import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_PDF } from '../../dev/fakes/src/sample-files';
import { attachDocument, downloadFile, uploadFile } from '../support/documents-factories';
import { listCashMovements, purchaseDevice } from '../support/factories';
import { connectMember, setUpDeployment, type ServerProcess } from './support/deployment';
import { listDeviceIds, purchaseUntilFault } from './support/write-load';

const deployment = setUpDeployment();
let server: ServerProcess;

beforeAll(async () => {
  server = await deployment.startProcess();
});

describe('after SIGKILL during purchases', () => {
  let owner;
  let acknowledgedIds;

  beforeAll(async () => {
    owner = await deployment.createOwner(server);
    acknowledgedIds = await purchaseUntilFault(owner, () => server.stopProcess('SIGKILL'));
    server = await deployment.startProcess();
    owner = connectMember(server, owner);
  });

  it('has every acknowledged purchase', async () => {
    expect(await listDeviceIds(owner)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('has one cash movement for each device', async () => {
    expect(await listCashMovements(owner)).toHaveLength((await listDeviceIds(owner)).length);
  });
});

describe('after SIGKILL during uploads', () => {
  const content = Buffer.concat([SAMPLE_PDF.bytes, randomBytes(4_000_000)]);
  let owner;
  let documentIds;
  let acknowledgedId;

  beforeAll(async () => {
    owner = await deployment.createOwner(server);
    const { deviceId } = await purchaseDevice(owner);
    const fields = { type: 'other', mimeType: 'application/pdf', deviceId } as const;
    documentIds = await Promise.all(Array.from({ length: 8 }, () => attachDocument(owner, fields)));
    acknowledgedId = await Promise.any(documentIds.map(uploadContent));
    await server.stopProcess('SIGKILL');
    server = await deployment.startProcess();
  });

  async function uploadContent(documentId) {
    await uploadFile(server, owner, documentId, content);
    return documentId;
  }

  async function getFileState(documentId) {
    const response = await downloadFile(server, owner, documentId);
    const isComplete = content.equals(Buffer.from(await response.arrayBuffer()));
    return isComplete ? 'complete' : `status ${response.status}`;
  }

  it('serves the acknowledged file', async () => {
    expect(await getFileState(acknowledgedId)).toBe('complete');
  });

  it('serves no partial file', async () => {
    const states = await Promise.all(documentIds.map(getFileState));

    expect(['complete', 'status 404']).toEqual(expect.arrayContaining(states));
  });

  it('accepts the retry of each upload', async () => {
    await Promise.all(documentIds.map(uploadContent));

    expect(await Promise.all(documentIds.map(getFileState))).toEqual(Array(8).fill('complete'));
  });
});
