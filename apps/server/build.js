import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The workspaces are TypeScript source, so they are bundled. Other packages load at run time.
await build({
  entryPoints: ['src/main.ts', 'src/spreadsheets/*-worker.js'],
  // A worker's URL is relative to the module that starts it, which becomes dist/main.js.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@phone-shop/')),
  logLevel: 'info',
});
