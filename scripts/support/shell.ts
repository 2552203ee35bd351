import { spawn } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Longer than any step takes on a slow machine, and short enough to report a hang. */
const PATIENCE_MS = 30 * 60_000;

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Progress goes to stderr, which leaves stdout to the results. */
export function say(line: string): void {
  process.stderr.write(`${line}\n`);
}

/** Runs a command quietly. If it fails, the error's message is all that it printed. */
export function runQuietly(command: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const [program = '', ...args] = command;
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: PATIENCE_MS,
  });
  const output: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => output.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => output.push(chunk));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code, signal) => {
      if (code === 0) return resolve();
      const ending = `"${command.join(' ')}" ended with ${signal ?? `code ${code}`}.`;
      reject(new Error(`${Buffer.concat(output).toString()}\n${ending}`));
    });
  });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function secondsSince(start: number): string {
  return `${Math.round((performance.now() - start) / 1000)} s`;
}
