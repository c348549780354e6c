import { beforeAll, expect, it } from 'vitest';
import { SAMPLE_PDF } from '../../dev/fakes/src/sample-files';
import { getReportIds, scanCode, startCount } from '../support/count-factories';
import { attachDocument, downloadFile, uploadFile } from '../support/documents-factories';
import { ALL_TIME, purchaseDevice, sellDevice } from '../support/factories';
import { startDatabaseProxy } from './support/database-proxy';
import { setUpDeployment, type ServerProcess } from './support/deployment';
import { getLongPollInput } from './support/long-poll';

const UNREACHABLE_DATABASE_PATTERN = /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .+\n$/;

const deployment = setUpDeployment();
let server: ServerProcess;

beforeAll(async () => {
  server = await deployment.startProcess();
});

it('signs in by mail, buys, sells, stores a document and counts', async () => {
  const owner = await deployment.createOwner(server);

  const { saleId } = await sellDevice(owner, await purchaseDevice(owner));
  const invoice = { type: 'invoice', mimeType: 'application/pdf', transactionId: saleId } as const;
  const documentId = await attachDocument(owner, invoice);
  await uploadFile(server, owner, documentId, SAMPLE_PDF.bytes);
  const { deviceId, imei } = await purchaseDevice(owner);
  const countId = await startCount(owner);
  await scanCode(owner, countId, imei);

  expect(await owner.runQuery('cash.summary', { period: ALL_TIME })).toMatchObject({
    incomeKurus: 1_450_000,
    expenseKurus: 2_400_000,
  });
  expect((await downloadFile(server, owner, documentId)).status).toBe(200);
  expect(await getReportIds(owner, countId)).toMatchObject({ counted: [deviceId] });
});

it('tells the app that SMS and push are not configured', async () => {
  const owner = await deployment.createOwner(server);

  expect(await owner.api.account.get.query()).toMatchObject({
    isSmsConfigured: false,
    isPushConfigured: false,
  });
});

it('exits with code 0 on SIGTERM', async () => {
  const server = await deployment.startProcess();

  expect(await server.stopProcess('SIGTERM')).toEqual({ exitCode: 0 });
});

it("changes a store's epoch with finish-restore", async () => {
  const owner = await deployment.createOwner(server);
  const longPollInput = await getLongPollInput(owner);

  await deployment.runMain(['finish-restore']);

  expect(await owner.api.sync.waitForChange.query(longPollInput)).toMatchObject({
    changedStoreIds: [owner.storeId],
  });
});

it.each([
  [{ APP_SECRET: '' }, 'APP_SECRET is a required field'],
  [{ DOCUMENT_DIRECTORY: 'package.json' }, 'DOCUMENT_DIRECTORY is not writable (ENOTDIR)'],
])('does not start with %o', async (environment, expectedReason) => {
  expect(await deployment.runMain([], environment)).toMatchObject({
    exitCode: 1,
    stderr: `Invalid configuration: ${expectedReason}\n`,
  });
});

it('reports an unreachable database in one line', async () => {
  const proxy = await startDatabaseProxy();
  proxy.startOutage();

  expect(await deployment.runMain([], proxy.environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(UNREACHABLE_DATABASE_PATTERN),
  });
});
