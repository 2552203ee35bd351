// npm runs `prepare` before it packs the package or installs it from git, which need a build.
// It also runs it after a plain install in a checkout, where `npm start` builds when asked.
import { spawnSync } from 'node:child_process';
import { relative } from 'node:path';

const startedHere = !relative(process.cwd(), process.env.INIT_CWD ?? '.').startsWith('..');
const packing = ['pack', 'publish'].includes(process.env.npm_command);

if (packing || !startedHere) {
  process.exit(spawnSync('npm', ['run', 'build'], { stdio: ['ignore', 2, 2] }).status ?? 1);
}
