import { describe, expect, it } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import type { Transport } from '../../src/platform/context';
import { changeBusiness } from '../../src/platform/writes';
import { serverForFile, type TestServer } from '../support/testServer';
import {
  addContact,
  invite,
  invitesOf,
  lastLink,
  letLeave,
  preview,
  REVIEW_LINK,
  reviewingAgency,
  SAFARI,
  tap,
  tryInviting,
} from './support';

const ANDROID =
  'Mozilla/5.0 (Linux; Android 14; Pixel 8) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Mobile Safari/537.36';

const carried: string[] = [];
const carrier: Transport = {
  name: 'carrier',
  repeatable: false,
  carriesFiles: false,
  send(_ctx, { body }) {
    carried.push(body);
    return Promise.resolve({ status: 'sent' });
  },
};

const server = serverForFile({ transports: [carrier] });
const publicServer = serverForFile({
  transports: [carrier],
  environment: { PUBLIC_URL: 'https://crm.example' },
});

const leavePractice = (own: TestServer, { business }: Agency): Promise<void> =>
  own.ctx.write(business.id, tx => changeBusiness(tx, { line: 'carrier' }));

describe('an invitation’s link', () => {
  it('is not clicked by previews, and then clicked once by a person', async () => {
    const agency = await reviewingAgency(server);
    await invite(agency, [await addContact(agency, 'Dana Whitlock')]);
    await letLeave(server);
    const link = await lastLink(agency);

    for (const [agent, method] of [
      ['facebookexternalhit/1.1 Facebot Twitterbot/1.0', 'GET'],
      [`${ANDROID} GoogleMessages/20.1`, 'GET'],
      ['WhatsApp/2.24.1 A', 'GET'],
      [SAFARI, 'HEAD'],
    ]) {
      expect((await tap(server, link, agent, method)).headers.get('location')).toBe(REVIEW_LINK);
    }
    await server.ask(null, 'GET', link, undefined, {
      'user-agent': ANDROID,
      'sec-purpose': 'prefetch',
    });
    expect(await invitesOf(agency)).toMatchObject([{ status: 'sent', clickedAt: null }]);

    const clickedAt = new Date(server.now).toISOString();
    const { status, headers } = await tap(server, link);
    expect([status, headers.get('location'), headers.get('cache-control')]).toEqual([
      302,
      REVIEW_LINK,
      'no-store',
    ]);
    await server.settle(60_000);
    await tap(server, link, ANDROID);
    expect(await invitesOf(agency)).toMatchObject([{ status: 'clicked', clickedAt }]);
  });

  it('leads to the current review link, even after the contact is deleted', async () => {
    const agency = await reviewingAgency(server);
    const dana = await addContact(agency, 'Dana Whitlock');
    await invite(agency, [dana]);
    await letLeave(server);
    const link = await lastLink(agency);
    await agency.api.delete(`/contacts/${dana.id}`);
    await agency.api.patch('/business', { reviewLink: 'https://elsewhere.example/reseñas' });

    // A phone may take the full stop after a link for part of it.
    expect((await tap(server, `${link}.`)).headers.get('location')).toBe(
      'https://elsewhere.example/rese%C3%B1as',
    );
    expect(JSON.stringify(await invitesOf(agency))).not.toMatch(/Dana|\+1202/);
    expect((await tap(server, '/r/0123456789')).status).toBe(404);
    await agency.api.patch('/business', { reviewLink: null });
    expect((await tap(server, link)).body).toContain('no longer works');
  });

  it('is the review link itself on a real line with no public address', async () => {
    const agency = await reviewingAgency(server);
    await leavePractice(server, agency);
    const dana = await addContact(agency, 'Dana Whitlock');
    expect((await preview(agency, [dana])).countsClicks).toBe(false);
    await invite(agency, [dana]);
    await letLeave(server);
    expect(carried.at(-1)).toBe(`Hi Dana, please review Willow Home Care: ${REVIEW_LINK}`);
  });

  it('uses the public address on a real line, where practice counts for nothing', async () => {
    const agency = await reviewingAgency(publicServer);
    const dana = await addContact(agency, 'Dana Whitlock');
    const madeUp = await agency.text('+12025550150', 'Hello');
    await invite(agency, [dana]);
    await letLeave(publicServer);
    await leavePractice(publicServer, agency);

    expect(await invitesOf(agency)).toEqual([]);
    expect(await agency.api.get('/reviews/figures')).toMatchObject({ sent: 0 });
    expect((await tryInviting(publicServer, agency, [madeUp.contact])).status).toBe(409);
    await invite(agency, [dana]);
    await letLeave(publicServer);
    expect(carried.at(-1)).toMatch(/ https:\/\/crm\.example\/r\/\w{10}$/);
  });
});
