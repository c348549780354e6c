import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_OWNER, DEMO_STAFF } from '../../dev/demo/members';
import { seedDemoData } from '../../dev/demo/seed-demo-data';
import { createApiMember } from '../../dev/demo/store-client';
import { signInUser } from '../support/api-users';
import { createDatabasePrefix, dropDatabases, getTestDatabaseUrl } from '../support/databases';
import { buildPreview, startPreview } from '../support/preview';
import { startServer, type RunningServer } from '../support/start-server';
import { seedExtremeValues } from './extreme-values';
import { listUncapturedRoutes } from './route-coverage';
import { runScene, type VariantName } from './run-scene';
import type { Scene } from './scene';

// Usage: npm run screenshots -- [file name under scenes/ ...] [--scene name] [--variant en] [--skip-build]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: 'string', multiple: true },
    variant: { type: 'string', multiple: true, default: ['en', 'narrow'] },
    'skip-build': { type: 'boolean' },
  },
});

async function loadScenes() {
  const allFileNames = readdirSync(new URL('scenes', import.meta.url)).map((fileName) =>
    basename(fileName, '.ts'),
  );
  const fileNames = positionals.length > 0 ? positionals : allFileNames;
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}.ts`)));
  return modules
    .flatMap((module) => Object.values<Scene>(module))
    .filter((scene) => options.scene?.includes(scene.name) ?? true);
}

async function signInDemoMember(server: RunningServer, email: string) {
  const user = await signInUser(server, email);
  const { stores } = await user.api.account.get.query();
  return createApiMember(user, stores[0].id);
}

function reportFailure(message: string) {
  console.error(message);
  process.exitCode = 1;
}

const scenes = await loadScenes();
if (!options['skip-build']) {
  await buildPreview();
}
const databaseName = createDatabasePrefix();
const server = await startServer(getTestDatabaseUrl(databaseName), {
  environment: { LOG_LEVEL: 'error' },
});
const preview = await startPreview();
const capturedPathnames: string[] = [];

try {
  await seedDemoData(server);
  const owner = await signInDemoMember(server, DEMO_OWNER.email);
  const staff = await signInDemoMember(server, DEMO_STAFF.email);
  for (const variantName of options.variant as VariantName[]) {
    const isExtreme = variantName === 'narrow';
    if (isExtreme) {
      await seedExtremeValues(server, owner);
    }
    for (const scene of scenes) {
      await runScene(preview, variantName, scene, { server, owner, staff, isExtreme }).then(
        (pathnames) => capturedPathnames.push(...pathnames),
        (error) =>
          reportFailure(`scene=${scene.name} variant=${variantName} failed: ${error.stack}`),
      );
    }
  }
} finally {
  await preview.close();
  await server.app.close();
  await dropDatabases(databaseName);
}

console.log(`Captured ${capturedPathnames.length} screens`);
if (positionals.length === 0 && !options.scene) {
  listUncapturedRoutes(capturedPathnames).forEach((route) =>
    reportFailure(`route=${route} has no screenshot`),
  );
}
