const HEADERS_END = '\r\n\r\n';
const LONGEST_MESSAGE = 64 * 1024;
const CONTENT_LENGTH = /^(?:content-length|l)[ \t]*:[ \t]*(\d+)/im;

/** Cuts a TCP stream into SIP messages by their Content-Length (RFC 3261, 18.3). */
export class SipStream {
  private unread: Buffer = Buffer.alloc(0);

  /** The messages that this chunk completes. Throws if the peer is not speaking SIP. */
  push(chunk: Buffer): string[] {
    this.unread = Buffer.concat([this.unread, chunk]);
    const messages: string[] = [];
    for (let message = this.take(); message !== null; message = this.take()) messages.push(message);
    if (this.unread.length > LONGEST_MESSAGE) throw new Error('A SIP message was too long.');
    return messages;
  }

  private take(): string | null {
    // Blank lines between messages are keep-alives.
    const start = this.unread.findIndex(byte => byte !== 0x0d && byte !== 0x0a);
    this.unread = this.unread.subarray(start < 0 ? this.unread.length : start);
    const headersLength = this.unread.indexOf(HEADERS_END);
    if (headersLength < 0) return null;
    const headers = this.unread.toString('latin1', 0, headersLength);
    const end = headersLength + HEADERS_END.length + Number(CONTENT_LENGTH.exec(headers)?.[1] ?? 0);
    if (this.unread.length < end) return null;
    const message = this.unread.toString('utf8', 0, end);
    this.unread = this.unread.subarray(end);
    return message;
  }
}
