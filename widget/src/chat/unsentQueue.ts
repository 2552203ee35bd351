import { Refusal } from './chatApi';
import { randomId, type Memory } from './memory';

export interface Unsent {
  clientId: string;
  body: string;
  file?: File;
  attachmentId?: string;
  /** Why the server refused it. It then waits for Retry or Discard. */
  problem?: string;
}

/** Sends in order. Words survive a reload; the server drops a repeat by its `clientId`. */
export class UnsentQueue {
  items: Unsent[];
  private draining = false;

  constructor(
    private readonly memory: Memory,
    private readonly deliver: (item: Unsent) => Promise<void>,
    private readonly onChange: () => void,
  ) {
    this.items = memory.get('unsent') ?? [];
  }

  add(item: Omit<Unsent, 'clientId'>): void {
    this.replace([...this.items, { ...item, clientId: randomId() }]);
    void this.drain();
  }

  retry(item: Unsent): void {
    item.problem = undefined;
    this.onChange();
    void this.drain();
  }

  remove(clientId: string | null): void {
    const rest = this.items.filter(item => item.clientId !== clientId);
    if (rest.length < this.items.length) this.replace(rest);
  }

  replace(items: Unsent[]): void {
    this.items = items;
    const words = items.filter(item => !item.file);
    this.memory.set('unsent', words.length > 0 ? words : null);
    this.onChange();
  }

  async drain(): Promise<void> {
    const item = this.items.find(({ problem }) => !problem);
    if (!item || this.draining) return;
    this.draining = true;
    try {
      await this.deliver(item);
    } catch (error) {
      // Out of reach: the next sync drains again.
      if (!(error instanceof Refusal)) return;
      item.problem = error.message;
      this.onChange();
    } finally {
      this.draining = false;
    }
    await this.drain();
  }
}
