import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './shell';

/** Environment variables, as an operator sets them. */
export type ProductSettings = Record<string, string>;

const BUILT = [join(ROOT, 'dist/server/cli.js')];
export const FROM_SOURCE = ['--import', 'tsx', join(ROOT, 'server/src/cli.ts')];

export interface CommandResult {
  code: number;
  stdout: string;
  stderr: string;
}

/** The `home-care-crm` command as a real process, on a temporary data folder. */
export class Product {
  url = '';
  /** All that the server has printed. */
  log = '';
  private child?: ChildProcess;

  private constructor(
    readonly folder: string,
    readonly settings: ProductSettings,
    private readonly entry: string[],
  ) {}

  static async prepare(settings: ProductSettings = {}, entry = BUILT): Promise<Product> {
    const folder = await mkdtemp(join(tmpdir(), 'home-care-crm-'));
    const defaults = { PORT: '0', DATA_DIR: join(folder, 'data'), RATE_LIMITS: 'off' };
    return new Product(folder, { ...defaults, ...settings }, entry);
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Only PATH is inherited, so a developer's own database or carrier is never reached. */
  private options(settings: ProductSettings): { cwd: string; env: NodeJS.ProcessEnv } {
    return { cwd: ROOT, env: { PATH: process.env.PATH, ...this.settings, ...settings } };
  }

  /** Starts serving, on the same port and data as before. Does nothing if it already serves. */
  async start(settings: ProductSettings = {}, command = 'serve'): Promise<void> {
    if (this.child) return;
    const child = spawn(process.execPath, [...this.entry, command], this.options(settings));
    this.child = child;
    const from = this.log.length;
    this.url = await new Promise<string>((resolve, reject) => {
      let ready = false;
      const hear = (text: string): void => {
        this.log += text;
        const url = ready ? undefined : /listening on (\S+)\s/.exec(this.log.slice(from))?.[1];
        if (!url) return;
        ready = true;
        resolve(url);
      };
      child.stdout.setEncoding('utf8').on('data', hear);
      child.stderr.setEncoding('utf8').on('data', hear);
      child.on('close', () => {
        this.child = undefined;
        reject(new Error(`The server did not start:\n${this.log.slice(from)}`));
      });
    });
    this.settings.PORT = new URL(this.url).port;
  }

  /** Returns the exit code. `SIGKILL` plays a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    const { child } = this;
    if (!child) return null;
    child.kill(signal);
    await once(child, 'close');
    return child.exitCode;
  }

  async restart(settings: ProductSettings = {}): Promise<void> {
    await this.stop();
    await this.start(settings);
  }

  /** Runs another command, such as `backup`, with the server's settings. */
  run(args: string[], settings: ProductSettings = {}): Promise<CommandResult> {
    return new Promise(resolve => {
      const child = execFile(
        process.execPath,
        [...this.entry, ...args],
        this.options(settings),
        (_error, stdout, stderr) => resolve({ code: child.exitCode ?? -1, stdout, stderr }),
      );
    });
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.folder, { recursive: true, force: true });
  }
}
