import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { describe, expect, it } from 'vitest';
import { advanceStatus } from '../../src/conversations/outgoing/status';
import { getOwned } from '../../src/platform/database/owned';
import { serverForFile } from '../support/testServer';
import {
  addContact,
  invite,
  invitesOf,
  letLeave,
  reviewingAgency,
  travel,
  tryInviting,
} from './support';

const server = serverForFile();

describe('one invitation in 30 days', () => {
  it.each([
    ['spring', '2027-03-01T10:00:00-05:00', '2027-03-31T10:59:59-04:00'],
    ['autumn', '2027-10-20T10:00:00-04:00', '2027-11-19T08:59:59-05:00'],
  ])('lasts exactly 720 hours across the %s clock change', async (_season, asked, lastSecond) => {
    const agency = await reviewingAgency(server, asked);
    const dana = await addContact(agency, 'Dana Whitlock');
    await invite(agency, [dana]);
    await letLeave(server);
    await travel(server, agency, lastSecond);
    expect((await tryInviting(server, agency, [dana])).status).toBe(409);
    await server.settle(1000);
    await invite(agency, [dana]);
    await letLeave(server);
    expect(new Set((await agency.outbox()).map(({ body }) => body)).size).toBe(2);
  });

  it('counts from when the text left, not from when it was asked for', async () => {
    const agency = await reviewingAgency(server, '2027-01-06T22:00:00-05:00');
    const dana = await addContact(agency, 'Dana Whitlock');
    await invite(agency, [dana]);
    await travel(server, agency, '2027-01-07T08:00:00-05:00');
    await travel(server, agency, '2027-02-06T07:00:00-05:00');
    expect((await tryInviting(server, agency, [dana], { sendNow: true })).status).toBe(409);
  });

  it('holds under simultaneous requests', async () => {
    const agency = await reviewingAgency(server);
    const dana = await addContact(agency, 'Dana Whitlock');
    const answers = await Promise.all([1, 2, 3, 4].map(() => tryInviting(server, agency, [dana])));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    await letLeave(server, 3);
    expect(await agency.outbox()).toHaveLength(1);
  });

  it('follows the number through a merge, a delete and an import, in this business only', async () => {
    const agency = await reviewingAgency(server);
    const dana = await addContact(agency, 'Dana Whitlock');
    await invite(agency, [dana]);
    await letLeave(server);

    const twin = await addContact(agency, 'Dana W');
    await agency.api.post(`/contacts/${twin.id}/merge`, { otherId: dana.id });
    expect((await tryInviting(server, agency, [twin])).status).toBe(409);
    expect(await invitesOf(agency)).toMatchObject([{ contactId: twin.id }]);

    await agency.api.delete(`/contacts/${twin.id}`);
    const file = `Name,Phone\nDana Again,${dana.phone}\n`;
    await server.ask(agency.admin, 'POST', '/contacts/import', file, {
      'content-type': 'text/csv',
    });
    const { items: again } = await agency.api.get<Page<Contact>>('/contacts');
    expect((await tryInviting(server, agency, again)).status).toBe(409);

    const other = await reviewingAgency(server);
    const theirs = await addContact(other, 'Dana Whitlock', { phone: dana.phone });
    expect((await tryInviting(server, other, [theirs])).status).toBe(201);
  });

  it('follows the person to a new number', async () => {
    const agency = await reviewingAgency(server);
    const dana = await addContact(agency, 'Dana Whitlock');
    await invite(agency, [dana]);
    await letLeave(server);
    await agency.api.patch(`/contacts/${dana.id}`, { phone: '+12025550177' });
    expect((await tryInviting(server, agency, [dana])).status).toBe(409);
  });

  it('sends one text to two queued contacts who are then merged, and none to one deleted', async () => {
    const agency = await reviewingAgency(server, '2027-01-06T22:00:00-05:00');
    const [home, mobile] = [await addContact(agency, 'Dana'), await addContact(agency, 'Dana W')];
    const gone = await addContact(agency, 'Paul');
    await invite(agency, [home, mobile, gone]);
    await agency.api.post(`/contacts/${home.id}/merge`, { otherId: mobile.id });
    await agency.api.delete(`/contacts/${gone.id}`);
    await travel(server, agency, '2027-01-07T08:00:00-05:00');
    await letLeave(server, 3);
    expect(await agency.outbox()).toMatchObject([{ to: home.phone }]);
    const back = await addContact(agency, 'Paul', { phone: gone.phone });
    expect((await tryInviting(server, agency, [back])).status).toBe(201);
  });

  it('is not used up by a sure failure, and is checked again on Retry', async () => {
    const agency = await reviewingAgency(server);
    const arthur = await addContact(agency, 'Arthur Pruitt', { phone: '+12025550199' });
    const [failed] = (await invite(agency, [arthur])).invites;
    await letLeave(server);
    const retry = `/messages/${failed?.messageId}/retry`;
    await agency.api.post(retry);
    await letLeave(server);
    expect(await invitesOf(agency)).toMatchObject([
      { status: 'failed', failure: 'cannot_receive' },
    ]);

    await agency.api.patch(`/contacts/${arthur.id}`, { phone: '+12025550177' });
    await invite(agency, [arthur]);
    await letLeave(server);
    expect(await server.ask(agency.admin, 'POST', retry)).toMatchObject({
      status: 409,
      body: { error: { code: 'asked_recently' } },
    });
  });

  it('is used up by one that may have been sent', async () => {
    const agency = await reviewingAgency(server, '2027-01-06T22:00:00-05:00');
    const dana = await addContact(agency, 'Dana Whitlock');
    const messageId = (await invite(agency, [dana])).invites[0]?.messageId ?? '';
    await server.ctx.write(agency.business.id, async tx =>
      advanceStatus(tx, await getOwned(tx, 'messages', messageId), {
        status: 'failed',
        failure: 'maybe_sent',
      }),
    );
    expect((await tryInviting(server, agency, [dana])).status).toBe(409);
    expect((await server.ask(agency.admin, 'POST', `/messages/${messageId}/retry`)).status).toBe(
      409,
    );
  });
});
