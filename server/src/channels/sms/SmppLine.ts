import type { LineState } from '@home-care-crm/core/lines/lineState';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pdu, PduFields } from 'smpp';
import type { CarrierAccount } from './carrierAccount';
import { asksToSlowDown, STATUS } from './commandStatus';
import { readDelivery, type Delivery } from './readDelivery';
import { SmppConnection, type Answer, type ConnectionTimings } from './SmppConnection';

export interface LineTimings extends ConnectionTimings {
  /** The first wait before a reconnect or after "slow down". It doubles up to `longestWaitMs`. */
  firstWaitMs: number;
  longestWaitMs: number;
}

export interface LineListener {
  onState(state: LineState): void;
  /** Resolves to the status to answer with, and only once the delivery is stored. */
  onDelivery(delivery: Delivery): Promise<number>;
  onError(error: unknown): void;
}

const TIMINGS: LineTimings = {
  answerMs: 30_000,
  keepAliveMs: 30_000,
  firstWaitMs: 500,
  longestWaitMs: 30_000,
};
const UNBIND_WAIT_MS = 1000;

/** Keeps one transceiver bind open until it is closed, and paces what is submitted on it. */
export class SmppLine {
  private connection: SmppConnection | null = null;
  private isBound = false;
  private slowDowns = 0;
  private pause: Promise<void> | null = null;
  private deliveries: Promise<unknown> = Promise.resolve();
  private readonly unanswered = new Set<Promise<Answer>>();
  private readonly closing = new AbortController();
  private readonly running: Promise<void>;

  constructor(
    readonly account: CarrierAccount,
    private readonly listener: LineListener,
    private readonly timings: LineTimings = TIMINGS,
  ) {
    this.running = this.stayConnected();
  }

  get isReady(): boolean {
    return this.isBound && !this.pause;
  }

  /** Waits out a slow-down and a full window first. */
  async submit(fields: PduFields): Promise<Answer> {
    while (this.pause || this.unanswered.size >= this.account.window) {
      await (this.pause ?? Promise.race(this.unanswered));
    }
    if (!this.connection || !this.isBound) return 'not_sent';
    const { connection } = this;
    const asked = connection.request('submit_sm', fields).then(answer => {
      this.unanswered.delete(asked);
      if (typeof answer === 'string') return answer;
      if (asksToSlowDown(answer.command_status)) this.slowDown();
      else this.slowDowns = 0;
      if (answer.command_status !== STATUS.notBound) return answer;
      connection.drop();
      return 'not_sent';
    });
    this.unanswered.add(asked);
    return asked;
  }

  async close(): Promise<void> {
    const wasBound = this.isBound;
    this.isBound = false;
    this.closing.abort();
    await this.deliveries;
    if (wasBound) await this.connection?.request('unbind', {}, UNBIND_WAIT_MS);
    this.connection?.drop();
    await this.running;
  }

  private async stayConnected(): Promise<void> {
    const { signal } = this.closing;
    for (let failures = 0; !signal.aborted; failures++) {
      const connection = new SmppConnection(this.account, this.timings, pdu => this.deliver(pdu));
      this.connection = connection;
      const state = await connection.bind();
      if (signal.aborted) return;
      this.isBound = state === 'up';
      this.listener.onState(state);
      if (state === 'up') {
        const boundAt = Date.now();
        await connection.closed;
        this.isBound = false;
        if (signal.aborted) return;
        this.listener.onState('connecting');
        // A carrier that binds and then hangs up at once is backed off from like any other.
        if (Date.now() - boundAt > this.timings.longestWaitMs) failures = 0;
      }
      connection.drop();
      await this.wait(failures);
    }
  }

  /** One at a time, in the carrier's order: a STOP and then a START must not swap. */
  private deliver(pdu: Pdu): Promise<number> {
    if (this.closing.signal.aborted) return Promise.resolve(STATUS.tryLater);
    const status = this.deliveries
      .then(() => readDelivery(pdu, this.account))
      .then(delivery => (delivery ? this.listener.onDelivery(delivery) : STATUS.ok))
      .catch((error: unknown) => {
        this.listener.onError(error);
        return STATUS.tryLater;
      });
    this.deliveries = status;
    return status;
  }

  private slowDown(): void {
    this.pause ??= this.wait(this.slowDowns++).then(() => {
      this.pause = null;
    });
  }

  /** Closing the line cuts the wait short. */
  private async wait(earlierWaits: number): Promise<void> {
    const { firstWaitMs, longestWaitMs } = this.timings;
    const waitMs = Math.min(firstWaitMs * 2 ** earlierWaits, longestWaitMs);
    await delay(waitMs, null, { signal: this.closing.signal }).catch(() => null);
  }
}
