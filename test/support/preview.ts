import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { chromium, type BrowserContextOptions } from 'playwright-core';
import which from 'which';

const OUTPUT_DIRECTORY = resolve('dev/preview/dist');

export async function buildPreview() {
  await promisify(execFile)('npm', ['run', 'build:preview']);
}

async function findChromium() {
  return process.env.CHROMIUM_PATH ?? (await which('chromium'));
}

export async function launchBrowser() {
  return chromium.launch({ executablePath: await findChromium() });
}

/** Launches Chromium with a temporary profile directory, which closing the context deletes. */
export async function launchProfileOnDisk(options: BrowserContextOptions) {
  return chromium.launchPersistentContext('', { ...options, executablePath: await findChromium() });
}

/** Serves the built preview on loopback and launches Chromium. */
export async function startPreview() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const browser = await launchBrowser();
  return { url, browser, close: () => browser.close().then(() => app.close()) };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
