import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT, runQuietly } from '../support/shell';
import { fingerprint } from './fingerprint';
import { precompress } from './precompress';

const EXPORT = join(ROOT, 'app/dist');

/** Tree shaking keeps Metro from using its cache, so a draft goes without. */
export const IS_DRAFT = Boolean(process.env.DRAFT);
const DRAFT_EXPORT =
  'node scripts/subsetIcons.mjs && EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 expo export -p web --no-minify';

async function buildServiceWorker(): Promise<void> {
  const { build } = await import('tsdown');
  await build({
    config: false,
    cwd: join(ROOT, 'app/worker'),
    entry: 'serviceWorker.ts',
    outDir: EXPORT,
    outputOptions: { entryFileNames: 'sw.js' },
    format: 'iife',
    platform: 'browser',
    target: 'es2020',
    deps: { alwaysBundle: () => true },
    define: { OFFLINE_FILES: await listOfflineFiles(), 'process.env.NODE_ENV': '"production"' },
    minify: true,
    clean: false,
    dts: false,
    logLevel: 'error',
  });
}

async function listOfflineFiles(): Promise<string> {
  const files = await glob('**', { cwd: EXPORT, ignore: 'metadata.json', dot: true });
  return JSON.stringify(files.sort().map(url => ({ url, revision: fingerprint(EXPORT, [url]) })));
}

export async function buildWeb(output: string): Promise<void> {
  const command = IS_DRAFT ? ['exec', '-c', DRAFT_EXPORT] : ['run', 'build:web'];
  await runQuietly(['npm', ...command, '-w', 'app'], { NODE_ENV: 'production' });
  await buildServiceWorker();
  if (!IS_DRAFT) await precompress(EXPORT);
  await rm(output, { recursive: true, force: true });
  await cp(EXPORT, output, { recursive: true });
}
