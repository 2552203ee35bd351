/// <reference path="./smpp.d.ts" />
import type { LineState } from '@home-care-crm/core/lines/lineState';
import { connect, isIP, type Socket } from 'node:net';
import { connect as connectTls, TLSSocket } from 'node:tls';
import smpp, { type Pdu, type PduFields, type Session } from 'smpp';
import type { CarrierAccount } from './carrierAccount';
import { bindProblem, STATUS } from './commandStatus';

// The library reads several codings wrongly and cuts emoji at a part's end, so we take the bytes.
smpp.filters.message.decode = (bytes: Buffer): Buffer => bytes;

export interface ConnectionTimings {
  answerMs: number;
  keepAliveMs: number;
}

/** `not_sent` never reached the socket; `unanswered` may have reached the carrier. */
export type Answer = Pdu | 'not_sent' | 'unanswered';

function openSocket({ host, port, tls, ca }: CarrierAccount): Socket {
  if (!tls) return connect({ host, port }).setNoDelay();
  return connectTls({ host, port, ca, servername: isIP(host) ? undefined : host }).setNoDelay();
}

/** One socket to the carrier, from its bind to its close. Every request gets an outcome. */
export class SmppConnection {
  readonly closed: Promise<void>;
  private readonly socket: Socket;
  private readonly session: Session;
  private readonly waiting = new Map<number, (answer: Answer) => void>();

  /** `onDelivery` resolves to the status that the carrier is answered with. */
  constructor(
    private readonly account: CarrierAccount,
    private readonly timings: ConnectionTimings,
    private readonly onDelivery: (pdu: Pdu) => Promise<number>,
  ) {
    this.socket = openSocket(account);
    this.session = new smpp.Session({ socket: this.socket });
    this.session.on('error', () => this.drop());
    this.session.on('pdu', (pdu: Pdu) => this.receive(pdu));
    this.closed = new Promise(resolve => {
      this.socket.once('close', () => {
        for (const settle of this.waiting.values()) settle('unanswered');
        resolve();
      });
    });
  }

  async bind(): Promise<LineState> {
    const answer = await this.request('bind_transceiver', {
      system_id: this.account.systemId,
      password: this.account.password,
      system_type: this.account.systemType,
      interface_version: 0x34,
    });
    if (typeof answer === 'string') {
      const untrusted = this.socket instanceof TLSSocket && this.socket.authorizationError;
      return untrusted ? 'bad_certificate' : 'unreachable';
    }
    if (answer.command_status !== STATUS.ok) return bindProblem(answer.command_status);
    const keepAlive = setInterval(
      () => void this.request('enquire_link'),
      this.timings.keepAliveMs,
    );
    void this.closed.then(() => clearInterval(keepAlive));
    return 'up';
  }

  /** A carrier that stays silent has its connection dropped, which is how a dead line shows. */
  request(command: string, fields?: PduFields, waitMs = this.timings.answerMs): Promise<Answer> {
    const pdu = new smpp.PDU(command, fields);
    if (!this.session.send(pdu)) return Promise.resolve('not_sent');
    return new Promise(resolve => {
      const timer = setTimeout(() => this.drop(), waitMs);
      this.waiting.set(pdu.sequence_number, answer => {
        clearTimeout(timer);
        this.waiting.delete(pdu.sequence_number);
        resolve(answer);
      });
    });
  }

  drop(): void {
    this.socket.destroy();
  }

  private receive(pdu: Pdu): void {
    if (pdu.isResponse()) return this.waiting.get(pdu.sequence_number)?.(pdu);
    switch (pdu.command) {
      case 'deliver_sm':
      case 'data_sm':
        void this.onDelivery(pdu).then(status =>
          this.session.send(pdu.response({ command_status: status })),
        );
        return;
      case 'unbind':
        this.session.send(pdu.response());
        return this.socket.destroySoon();
      case 'enquire_link':
      case 'unknown':
        this.session.send(pdu.response());
    }
  }
}
