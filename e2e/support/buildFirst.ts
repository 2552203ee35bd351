import { execFileSync } from 'node:child_process';
import { ROOT } from '../../scripts/support/shell';

export default function buildFirst(): void {
  execFileSync('npm', ['run', '-s', 'build'], { cwd: ROOT, stdio: 'inherit' });
}
