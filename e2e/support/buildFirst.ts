import { execFileSync } from 'node:child_process';
import { ROOT } from '../../scripts/support/shell';

/** `npm test` has made the finished build by now. For a run by hand, a draft is enough. */
export default function buildFirst(): void {
  const env = { ...process.env, DRAFT: '1' };
  execFileSync('npm', ['run', '-s', 'build'], { cwd: ROOT, env, stdio: 'inherit' });
}
