import type { Socket as Connection } from 'node:net';
import type { Socket } from 'jssip';
import type { TrunkSettings } from '../trunkSettings';
import { withWindow } from './browserStandIns';
import { SipStream } from './sipStream';

export const DIALLED_HEADER = 'X-Dialled-User';
const REQUEST_LINE = /^([A-Z]+) (?:sips?|tel):([^@;\s]*)\S* SIP\/2\.0\r\n/;

/** Lets JsSIP, which knows only WebSockets, speak over a TCP or TLS connection that is already open. */
export class TrunkSocket implements Socket {
  via_transport: string;
  readonly url: string;
  readonly sip_uri: string;
  onconnect = (): void => undefined;
  ondisconnect: Socket['ondisconnect'] = () => undefined;
  ondata: Socket['ondata'] = () => undefined;

  constructor(
    private readonly connection: Connection,
    private readonly contactUri: string,
    { host, port, secure }: TrunkSettings,
  ) {
    this.via_transport = secure ? 'TLS' : 'TCP';
    this.sip_uri = `sip:${host}:${port};transport=${this.via_transport.toLowerCase()}`;
    this.url = this.sip_uri;
  }

  connect(): void {
    const stream = new SipStream();
    this.connection.on('data', (chunk: Buffer) => {
      try {
        stream.push(chunk).forEach(message => this.deliver(message));
      } catch (error) {
        this.connection.destroy(error as Error);
      }
    });
    // JsSIP decides to register only after this call has returned.
    queueMicrotask(() => this.onconnect());
  }

  disconnect(): void {
    this.connection.destroySoon();
  }

  send(message: unknown): boolean {
    if (this.connection.writable) this.connection.write(String(message));
    return this.connection.writable;
  }

  isConnected(): boolean {
    return this.connection.writable;
  }

  isConnecting(): boolean {
    return false;
  }

  /** A trunk addresses a call to the dialled number, and JsSIP refuses any name but its own. */
  private deliver(message: string): void {
    const readdressed = message.replace(
      REQUEST_LINE,
      (_, method: string, user: string) =>
        `${method} ${this.contactUri} SIP/2.0\r\n${DIALLED_HEADER}: ${user}\r\n`,
    );
    try {
      withWindow(() => this.ondata(readdressed));
    } catch {
      // JsSIP throws on some malformed messages. Ignoring one must not end everybody's calls.
    }
  }
}
