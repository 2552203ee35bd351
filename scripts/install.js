// Brings node_modules up to the lockfile. It is JavaScript because it runs before tsx is there.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  process.stderr.write(`Node.js 20.19 or later is needed, and this is ${process.version}.\n`);
  process.exit(1);
}

const packagesIn = file => (existsSync(file) ? JSON.parse(readFileSync(file)).packages : {});
const installed = packagesIn('node_modules/.package-lock.json');
const isStale = Object.entries(packagesIn('package-lock.json')).some(
  ([path, { version, optional }]) =>
    path !== '' && !optional && installed[path]?.version !== version,
);

if (isStale) {
  process.stderr.write('Installing packages…\n');
  const command = existsSync('node_modules') ? ['install', '--no-save'] : ['ci'];
  // SQLite's driver is the only one that needs its script. The build runs that beside other work.
  const flags = [
    '--ignore-scripts',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ];
  process.exit(spawnSync('npm', [...command, ...flags], { stdio: ['ignore', 2, 2] }).status ?? 1);
}
