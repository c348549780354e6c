import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
// A source map's paths start at the repository root, with workspace links resolved.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(?:dev|test|bench|apps\/server)\/|^(?!.*node_modules).*\.test\.tsx?$/;

/** Fails unless the platform's Hermes bundle exists, is within its size limit and has no tooling. */
function checkBundle(platform: string): void {
  const directory = join('apps/mobile/dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) {
    throw new Error(`directory=${directory} has no Hermes bundle`);
  }
  const bundlePath = join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `platform=${platform} has no source=${ENTRY_SOURCE}, so its path format is unknown`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`platform=${platform} bundles sources=${forbiddenSources.join(',')}`);
  }
  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `platform=${platform} has byteCount=${byteCount}, above maximum=${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/ or test/`,
  );
}

checkBundle('ios');
checkBundle('android');
