import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createApiClient } from '@phone-shop/mobile/api';
import { beforeAll } from 'vitest';
import serverPackage from '../../../apps/server/package.json';
import { createApiMember, type ApiMember } from '../../../dev/demo/store-client';
import { createDatabaseIfAbsent } from '../../../dev/server/database';
import { createEmail, createStoreFor, type ServerAddress } from '../../support/api-users';
import { openSmtpServer } from '../../support/smtp-server';
import { createUniqueDatabaseUrl } from '../../support/test-server';

type Environment = Record<string, string>;

/** Builds the server in a directory from which only its production dependencies resolve. */
async function buildRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'phone-shop-release-'));
  await copyFile('apps/server/package.json', join(directory, 'package.json'));
  await symlink(resolve('apps/server/src'), join(directory, 'src'));
  for (const name of Object.keys(serverPackage.dependencies)) {
    const modulePath = join('node_modules', name);
    const nestedPath = resolve('apps/server', modulePath);
    const linkPath = join(directory, modulePath);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(existsSync(nestedPath) ? nestedPath : resolve(modulePath), linkPath);
  }
  await promisify(execFile)(process.execPath, [resolve('apps/server/build.js')], {
    cwd: directory,
  });
  return directory;
}

/** Runs Node with only the given variables, until it exits. */
async function runNode(nodeArguments: string[], environment: Environment) {
  const child = spawn(process.execPath, nodeArguments, { env: environment, timeout: 60_000 });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

function waitForApiUrl(child: ChildProcess) {
  return new Promise<string>((resolveUrl, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code=${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match) {
        resolveUrl(match[1]);
      }
    });
  });
}

async function createDeployment() {
  const directory = await buildRelease();
  const mainPath = join(directory, 'dist/main.js');
  const smtpServer = await openSmtpServer();
  const children: ChildProcess[] = [];
  const environment = {
    ...smtpServer.environment,
    DATABASE_URL: createUniqueDatabaseUrl(),
    PUBLIC_URL: 'https://shop.example.com',
    APP_SECRET: randomBytes(32).toString('hex'),
    DOCUMENT_DIRECTORY: join(directory, 'documents'),
    PORT: '0',
  };
  await createDatabaseIfAbsent(environment.DATABASE_URL);

  async function startProcess(overrides: Environment = {}) {
    const child = spawn(process.execPath, [mainPath], {
      env: { ...environment, ...overrides },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    children.push(child);
    async function stopProcess(signal: NodeJS.Signals) {
      child.kill(signal);
      const [exitCode] = await once(child, 'exit');
      return { exitCode };
    }
    return { apiUrl: await waitForApiUrl(child), fetch, stopProcess };
  }

  function listMails(recipient: string) {
    return smtpServer.mails.filter(({ to }) => [to].flat()[0]?.text === recipient);
  }

  /** Returns the code that the SMTP server received. */
  async function requestCode(server: ServerAddress, email: string) {
    await createApiClient(server, null).auth.requestCode.mutate({ email });
    return listMails(email).at(-1).subject.slice(-6);
  }

  async function createOwner(server: ServerAddress) {
    const email = createEmail();
    const code = await requestCode(server, email);
    const credentials = await createApiClient(server, null).auth.verifyCode.mutate({ email, code });
    const api = createApiClient(server, credentials.token);
    return createStoreFor({ ...credentials, email, api });
  }

  function runMain(mainArguments: string[], overrides: Environment = {}) {
    return runNode([mainPath, ...mainArguments], { ...environment, ...overrides });
  }

  async function stopDeployment() {
    children.forEach((child) => child.kill('SIGKILL'));
    await smtpServer.close();
    await rm(directory, { recursive: true, force: true });
  }

  return { startProcess, runMain, listMails, requestCode, createOwner, stopDeployment };
}

type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;

/** Gives the tests of a file the production build, an empty database and a loopback SMTP server. */
export function setUpDeployment(): Deployment {
  const deployment = {} as Deployment;
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment());
    return deployment.stopDeployment;
  });
  return deployment;
}

/** Returns the same member, with the same session, calling another server. */
export function connectMember(server: ServerAddress, member: ApiMember) {
  return createApiMember({ ...member, api: createApiClient(server, member.token) }, member.storeId);
}
