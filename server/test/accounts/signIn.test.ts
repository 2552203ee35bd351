import type { SignedIn } from '@home-care-crm/core/accounts/types';
import type { ErrorBody } from '@home-care-crm/core/common/types';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../src/platform/clock';
import { serverForFile, TestServer, type Answer } from '../support/testServer';

const server = serverForFile();

const SIGN_UP = {
  email: '  Priya@Maple.Example ',
  password: 'a long password',
  displayName: 'Priya Shah',
  businessName: 'Maple Home Care',
  timeZone: 'america/chicago',
};

const post = <Body = SignedIn>(path: string, body: unknown): Promise<Answer<Body>> =>
  server.ask<Body>(null, 'POST', path, body);
const refresh = (refreshToken?: string): Promise<Answer<SignedIn>> =>
  post('/auth/refresh', { refreshToken });

test('an e-mail is the same in any case and with spaces round it', async () => {
  expect(await post('/auth/signup', SIGN_UP)).toMatchObject({
    status: 201,
    body: {
      user: { email: 'priya@maple.example', role: 'admin' },
      business: { timeZone: 'America/Chicago', businessNumber: null },
    },
  });
  const email = 'PRIYA@maple.example';
  expect((await post('/auth/login', { email, password: SIGN_UP.password })).status).toBe(200);
  expect((await post('/auth/login', { email, password: 'another password' })).status).toBe(401);
  expect((await post('/auth/signup', { ...SIGN_UP, email })).status).toBe(409);
  const stored = await server.ctx.db.selectFrom('users').select('passwordHash').execute();
  expect(stored[0]?.passwordHash).toMatch(/^\$argon2id\$/);
});

test.each([
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ password: 'short' }, 'password'],
  [{ email: { a: 1 } }, 'email'],
  [{ displayName: ' ' }, 'displayName'],
])('sign-up with %j names the field', async (change, field) => {
  const { status, body } = await post<ErrorBody>('/auth/signup', { ...SIGN_UP, ...change });
  expect([status, Object.keys(body.error.fields ?? {})]).toEqual([422, [field]]);
});

test('a body that cannot be read, or is too large, gets one clear message', async () => {
  expect(await post('/auth/login', '{"email":')).toMatchObject({
    status: 422,
    body: { error: { code: 'unreadable' } },
  });
  expect(await post('/auth/login', { email: 'x'.repeat(300_000) })).toMatchObject({
    status: 413,
    body: { error: { message: 'That is larger than the limit of 256 kB.' } },
  });
});

test('a refresh token rotates; the old one works until the new one has been in use a minute', async () => {
  const { admin } = await server.agency();
  await refresh(admin.refreshToken);
  server.now += 16 * MINUTE;
  expect((await server.ask(admin, 'GET', '/me')).status).toBe(401);

  const { body: second } = await refresh(admin.refreshToken);
  expect((await server.ask(second, 'GET', '/me')).status).toBe(200);
  expect((await refresh(admin.refreshToken)).status).toBe(200);
  server.now += MINUTE;
  expect((await refresh(admin.refreshToken)).status).toBe(401);
  expect((await refresh(second.refreshToken)).status).toBe(401);
});

test('neither token can stand in for the other', async () => {
  const { admin } = await server.agency();
  expect((await refresh(admin.accessToken)).status).toBe(401);
  expect((await server.ask({ accessToken: admin.refreshToken ?? '' }, 'GET', '/me')).status).toBe(
    401,
  );
});

test('in cookie mode scripts never see the refresh token, and signing out ends it', async () => {
  const { email, password } = (await server.agency()).admin;
  const { body, headers } = await post('/auth/login', { email, password, cookie: true });
  expect(headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);
  const cookie = { cookie: headers.get('set-cookie')?.split(';')[0] ?? '' };
  const refreshed = await server.ask<SignedIn>(null, 'POST', '/auth/refresh', {}, cookie);
  expect([refreshed.status, body.refreshToken, refreshed.body.refreshToken]).toEqual([
    200,
    undefined,
    undefined,
  ]);
  await server.ask(null, 'POST', '/auth/logout', {}, cookie);
  expect((await server.ask(refreshed.body, 'GET', '/me')).status).toBe(401);
});

test("guessing one person's password is slowed without locking out their office", async () => {
  const limited = await new TestServer({ environment: { RATE_LIMITS: 'on' } }).start();
  onTestFinished(() => limited.close());
  const { admin } = await limited.agency();
  const guess = (): Promise<Answer<unknown>> =>
    limited.ask(null, 'POST', '/auth/login', { email: 'someone@example.com', password: 'guess' });
  const answers = await Promise.all(Array.from({ length: 11 }, guess));
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => Number(headers.get('retry-after')) > 0)).toEqual([true]);
  const { email, password } = admin;
  expect((await limited.ask(null, 'POST', '/auth/login', { email, password })).status).toBe(200);
});
