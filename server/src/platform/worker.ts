import { SECOND } from './clock';
import type { Log } from './log';

/** Also how soon work written by another server is noticed. */
const LONGEST_REST_MS = SECOND;

/** A claim on a job or message lasts this long unless its holder is alive to renew it. */
export const CLAIM_MS = 5 * SECOND;

/** Runs `round` whenever it is woken or has rested. A round returns how long to rest. */
export class Worker {
  private timer?: NodeJS.Timeout;
  private round?: Promise<void>;
  private wokenMeanwhile = false;
  private running = false;
  private readonly tasks = new Set<Promise<void>>();

  constructor(
    private readonly name: string,
    private readonly log: Log,
    private readonly runRound: () => Promise<number | void>,
  ) {}

  start(): () => Promise<void> {
    this.running = true;
    this.wake();
    return async () => {
      this.running = false;
      clearTimeout(this.timer);
      await this.idle();
    };
  }

  wake(): void {
    if (!this.running) return;
    this.wokenMeanwhile = true;
    this.round ??= this.runRounds();
  }

  /** Work that outlasts its round. Its end wakes the worker, and stopping waits for it. */
  carry(task: Promise<void>): void {
    const carried = task
      .catch((err: unknown) => this.log.error({ err }, `${this.name} failed`))
      .finally(() => {
        this.tasks.delete(carried);
        this.wake();
      });
    this.tasks.add(carried);
  }

  get isBusy(): boolean {
    return this.round !== undefined || this.tasks.size > 0;
  }

  async idle(): Promise<void> {
    while (this.isBusy) await Promise.all([this.round, ...this.tasks]);
  }

  private async runRounds(): Promise<void> {
    clearTimeout(this.timer);
    let restMs = LONGEST_REST_MS;
    while (this.wokenMeanwhile && this.running) {
      await new Promise(setImmediate);
      this.wokenMeanwhile = false;
      try {
        restMs = Math.min((await this.runRound()) ?? Infinity, LONGEST_REST_MS);
      } catch (err) {
        this.log.error({ err }, `${this.name} failed`);
        restMs = LONGEST_REST_MS;
      }
    }
    this.round = undefined;
    if (this.running) this.timer = setTimeout(() => this.wake(), Math.max(restMs, 1));
  }
}
