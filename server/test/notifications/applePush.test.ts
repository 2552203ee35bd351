import { jwtVerify } from 'jose';
import { createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { hasPrograms } from '../../../scripts/support/programs';
import { readAppleAccount } from '../../src/notifications/push/appleAccount';
import { ApplePush } from '../../src/notifications/push/ApplePush';
import { composePush } from '../../src/notifications/push/pushMessage';
import { loopbackCertificate } from '../support/loopbackCertificate';

const IDS = { APNS_KEY_ID: 'KEY1', APNS_TEAM_ID: 'TEAM1', APNS_BUNDLE_ID: 'org.example.crm' };
const ANSWERS: Record<string, [status: number, reason?: string]> = {
  '/3/device/aa': [200],
  '/3/device/bb': [410, 'Unregistered'],
  '/3/device/cc': [400, 'BadDeviceToken'],
};

describe.runIf(hasPrograms('openssl'))('APNs', () => {
  it('sends a signed alert over HTTP/2 and reads each kind of answer', async () => {
    const { key, cert, keyFile } = loopbackCertificate();
    const seen: { headers: IncomingHttpHeaders; body: unknown }[] = [];
    const gateway = createSecureServer({ key, cert }, (request, response) => {
      void json(request).then(body => {
        seen.push({ headers: request.headers, body });
        const [status, reason] = ANSWERS[request.url] ?? [404];
        response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
      });
    });
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    const loopback = { address: '127.0.0.1', port: (gateway.address() as AddressInfo).port };
    const account = readAppleAccount({ ...IDS, APNS_KEY_FILE: keyFile });
    const apple = new ApplePush({
      bundleId: account?.bundleId ?? '',
      connection: { ...account?.connection, ...loopback, ca: [cert], requestTimeout: 30_000 },
    });
    onTestFinished(async () => {
      await apple.close();
      gateway.close();
    });

    const message = composePush({ kind: 'missedCall', threadId: 'thread-1' }, 'es');
    expect(await apple.send('aa', message)).toBe('accepted');
    expect(await apple.send('bb', message)).toBe('gone');
    expect(await apple.send('cc', message)).toBe('refused');

    expect(seen[0]?.headers).toMatchObject({
      'apns-topic': 'org.example.crm',
      'apns-push-type': 'alert',
      'apns-collapse-id': String(message.payload.id),
    });
    expect(seen[0]?.body).toEqual({
      aps: { alert: { title: 'Llamada perdida', body: 'Abre la conversación.' }, sound: 'default' },
      body: { threadId: 'thread-1' },
    });
    const token = seen[0]?.headers.authorization?.replace(/^bearer /i, '') ?? '';
    expect(await jwtVerify(token, createPublicKey(key))).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1' },
      payload: { iss: 'TEAM1' },
    });
  });

  it('names a setting that is missing or wrong', () => {
    expect(readAppleAccount({})).toBeNull();
    expect(() => readAppleAccount(IDS)).toThrow('APNS_KEY_FILE is wrong');
    expect(() => readAppleAccount({ ...IDS, APNS_KEY_FILE: import.meta.filename })).toThrow('.p8');
  });
});
