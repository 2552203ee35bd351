import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT, runQuietly, say, secondsSince } from '../support/shell';
import { fingerprint } from './fingerprint';
import { targets, type TargetName } from './targets';
import { IS_DRAFT } from './web';

const STAMPS = join(ROOT, '.cache/built');

async function timed(name: string, work: () => Promise<void>): Promise<void> {
  const start = performance.now();
  say(`Building ${name}…`);
  await work();
  say(`Built ${name} in ${secondsSince(start)}.`);
}

async function refreshTarget(name: TargetName): Promise<void> {
  const target = targets[name];
  const output = join(ROOT, 'dist', target.output);
  const stamp = join(STAMPS, name);
  const sources = await glob([...target.sources, 'package-lock.json', 'scripts/build/*'], {
    cwd: ROOT,
    ignore: '**/*.test.*',
    expandDirectories: false,
  });
  const finished = fingerprint(ROOT, sources);
  const wanted = IS_DRAFT ? `draft ${finished}` : finished;
  const built = existsSync(output) && existsSync(stamp) && (await readFile(stamp, 'utf8'));
  if (built === wanted || built === finished) return;

  await rm(stamp, { force: true });
  await timed(name, () => target.build(output));
  await mkdir(STAMPS, { recursive: true });
  await writeFile(stamp, wanted);
}

/** The driver is native code: absent after the install, and stale after a change of Node.js. */
export async function refreshSqliteDriver(): Promise<void> {
  await runQuietly([process.execPath, '-e', "require('better-sqlite3')(':memory:')"]).catch(() =>
    timed('the SQLite driver', () =>
      runQuietly(['npm', 'rebuild', 'better-sqlite3', '--ignore-scripts=false']),
    ),
  );
}

/** Builds whatever is missing or older than its sources. */
export async function refreshBuild(names = Object.keys(targets) as TargetName[]): Promise<void> {
  await Promise.all(names.map(refreshTarget));
}
