import type { PushAddress } from '@home-care-crm/core/alerts/pushAddress';
import type { PushPayload } from '@home-care-crm/core/alerts/types';
import { createDecipheriv, createECDH, hkdfSync, randomBytes, type ECDH } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface PushEndpoint {
  address: PushAddress;
  received: { payload: PushPayload; headers: IncomingHttpHeaders }[];
  /** The statuses of its next answers; after them it accepts. */
  answers: number[];
  close(): void;
}

/** RFC 8291, written out so that the sending library is not checked against itself. */
function decrypt(body: Buffer, device: ECDH, auth: Buffer): string {
  const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const [salt, serverKey, record] = [
    body.subarray(0, 16),
    body.subarray(21, 86),
    body.subarray(86),
  ];
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), device.getPublicKey(), serverKey]);
  const secret = derive(device.computeSecret(serverKey), auth, keyInfo, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** A push service and its one device, on loopback. */
export async function startPushEndpoint(): Promise<PushEndpoint> {
  const device = createECDH('prime256v1');
  const p256dh = device.generateKeys('base64url');
  const auth = randomBytes(16);
  const received: PushEndpoint['received'] = [];
  const answers: number[] = [];
  const server = createServer((request, response) => {
    void buffer(request).then(body => {
      const payload = JSON.parse(decrypt(body, device, auth)) as PushPayload;
      received.push({ payload, headers: request.headers });
      response.writeHead(answers.shift() ?? 201).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const pushToken = `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`;
  return {
    address: { service: 'webpush', pushToken, p256dh, auth: auth.toString('base64url') },
    received,
    answers,
    close: () => server.close().closeAllConnections(),
  };
}
