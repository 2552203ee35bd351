import type { ChatStartInput } from '@home-care-crm/core/chat/schemas';
import type { VisitorMessage } from '@home-care-crm/core/chat/types';
import type { Language } from '@home-care-crm/core/common/language';
import { Refusal, type Caller, type ChatApi } from './chatApi';
import { randomId, type Memory } from './memory';
import { UnsentQueue, type Unsent } from './unsentQueue';

const POLL_MS = 5000;

/** One visitor's chat: what the server holds, what is yet to be sent, and the live link. */
export class ChatVisit {
  onChange: () => void = () => undefined;
  /** Oldest first. */
  messages: VisitorMessage[] = [];
  earlierCursor: string | null = null;
  started: boolean;
  reachable = true;
  readonly unsent: UnsentQueue;
  private token: string;
  private disconnect: () => void = () => undefined;

  constructor(
    private readonly api: ChatApi,
    private readonly memory: Memory,
    public language: Language,
  ) {
    const token = memory.get('token');
    this.started = token !== null;
    this.token = token ?? randomId();
    this.unsent = new UnsentQueue(
      memory,
      item => this.deliver(item),
      () => this.onChange(),
    );
  }

  private get caller(): Caller {
    return { token: this.token, language: this.language };
  }

  async start(input: Omit<ChatStartInput, 'language'>): Promise<void> {
    // Another tab may have started this visitor's chat since the page loaded.
    this.token = this.memory.get('token') ?? this.token;
    const first = await this.api.start(this.caller, { ...input, language: this.language });
    this.memory.set('token', this.token);
    this.started = true;
    this.take([first]);
    this.resume();
  }

  resume(): void {
    if (!this.started) return;
    const socket = this.api.listen(this.caller, () => void this.sync());
    const timer = setInterval(() => {
      if (this.memory.get('token') !== this.token) return this.reset();
      // Some networks block WebSockets; asking every few seconds keeps the chat working there.
      if (!socket.connected || !this.reachable || this.unsent.items.length > 0) void this.sync();
    }, POLL_MS);
    this.disconnect = () => {
      clearInterval(timer);
      socket.close();
    };
    void this.sync();
  }

  /** Leaves nothing of the chat on this device. */
  end(): void {
    for (const key of ['token', 'draft', 'lastReadId'] as const) this.memory.set(key, null);
    this.reset();
  }

  async showEarlier(): Promise<void> {
    if (this.earlierCursor) await this.sync(this.earlierCursor);
  }

  download(id: string): Promise<Blob> {
    return this.api.download(this.caller, id);
  }

  private reset(): void {
    this.started = false;
    this.disconnect();
    this.token = randomId();
    this.messages = [];
    this.earlierCursor = null;
    this.reachable = true;
    this.unsent.replace([]);
  }

  private async sync(cursor?: string): Promise<void> {
    if (!this.started) return;
    const { caller } = this;
    try {
      const { items, nextCursor } = await this.api.messages(caller, cursor);
      if (caller.token !== this.token) return;
      const joinsKnown = this.messages.some(({ id }) => id === items.at(-1)?.id);
      if (cursor || !joinsKnown) this.earlierCursor = nextCursor;
      this.reachable = true;
      this.take(items);
      void this.unsent.drain();
      const replies = items.filter(item => item.unconfirmed).map(item => item.id);
      if (replies.length > 0) await this.api.confirm(caller, replies);
    } catch (error) {
      if (caller.token !== this.token) return;
      // The agency has deleted this chat.
      if (error instanceof Refusal && error.status === 401) return this.end();
      this.reachable = false;
      this.onChange();
    }
  }

  private async deliver(item: Unsent): Promise<void> {
    const { caller } = this;
    if (item.file) item.attachmentId ??= (await this.api.upload(caller, item.file)).id;
    const { clientId, body, attachmentId } = item;
    const attachmentIds = attachmentId ? [attachmentId] : [];
    const message = await this.api.send(caller, { clientId, body, attachmentIds });
    if (caller.token === this.token) this.take([message]);
  }

  private take(news: VisitorMessage[]): void {
    const byId = new Map([...this.messages, ...news].map(message => [message.id, message]));
    const keyOf = ({ createdAt, id }: VisitorMessage): string => createdAt + id;
    this.messages = [...byId.values()].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
    for (const { clientId } of news) this.unsent.remove(clientId);
    this.onChange();
  }
}
