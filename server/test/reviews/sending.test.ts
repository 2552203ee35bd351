import type { Page } from '@home-care-crm/core/common/types';
import type { InviteBatch } from '@home-care-crm/core/reviews/invites';
import { DEFAULT_TEMPLATES } from '@home-care-crm/core/reviews/inviteText';
import { describe, expect, it } from 'vitest';
import { inbox, timeline } from '../support/conversation';
import { serverForFile } from '../support/testServer';
import {
  addContact,
  askingFor,
  invite,
  invitesOf,
  letLeave,
  preview,
  reviewingAgency,
  travel,
  tryInviting,
} from './support';

const server = serverForFile();

describe('sending invitations', () => {
  it('sends each person the previewed text in their language, at the line’s pace', async () => {
    const agency = await reviewingAgency(server);
    const dana = await addContact(agency, 'Dana Whitlock');
    const lucia = await addContact(agency, 'Lucía Herrera', { language: 'es' });
    const templates = { template: DEFAULT_TEMPLATES.en, spanishTemplate: DEFAULT_TEMPLATES.es };
    const { recipients } = await preview(agency, [dana, lucia], templates);
    const staff = await agency.addColleague();
    await staff.api.post('/review-invites', askingFor([dana, lucia, dana], templates));

    await server.settle();
    expect(await agency.outbox()).toHaveLength(1);
    await letLeave(server, 2);
    const left = (await agency.outbox()).reverse();
    expect(left.map(({ to, body }) => [to, body])).toEqual(
      recipients.map(one => [one.phone, one.text]),
    );
    expect(left[1]?.body).toMatch(/^Hola Lucia, .* Willow Home Care\? http:\S+\/r\/\w{10} /);
    expect(await invitesOf(agency)).toMatchObject([
      { contactId: lucia.id, status: 'sent', delivered: true },
      { contactId: dana.id, status: 'sent', delivered: true },
    ]);
    expect(await timeline(agency, dana.threadId)).toMatchObject([
      { origin: 'invite', authorName: 'Sam Rivera', body: left[0]?.body },
    ]);
    expect(await inbox(agency)).toEqual([]);
  });

  it('says who is skipped and why, while the others go', async () => {
    const agency = await reviewingAgency(server);
    const asked = await addContact(agency, 'Walter Brandt');
    await invite(agency, [asked]);
    await letLeave(server);
    const optedOut = await addContact(agency, 'Irene Kowalski', { smsOptOut: true });
    const noPhone = await addContact(agency, 'Frank Delgado', { phone: null });
    const paused = await addContact(agency, 'Samuel Okafor');
    await agency.api.put(`/contacts/${paused.id}/review-pause`, { cause: 'hospital' });
    const skipped = [asked, optedOut, noPhone, paused];
    const gloria = await addContact(agency, 'Gloria Nakamura');

    const { recipients } = await preview(agency, [...skipped, gloria]);
    expect(recipients.map(({ obstacle }) => obstacle)).toEqual([
      {
        reason: 'asked_recently',
        askedAt: '2027-01-06T15:00:00.000Z',
        againAt: '2027-02-05T15:00:00.000Z',
      },
      { reason: 'opted_out' },
      { reason: 'no_phone' },
      { reason: 'paused', cause: 'hospital' },
      null,
    ]);
    expect((await tryInviting(server, agency, skipped)).status).toBe(409);
    const answer = await invite(agency, [...skipped, gloria, { ...gloria, id: 'deleted' }]);
    expect(answer.invites).toMatchObject([{ contactId: gloria.id }]);
    expect(answer.skipped.map(({ reason }) => reason)).toEqual([
      'asked_recently',
      'opted_out',
      'no_phone',
      'paused',
      'not_found',
    ]);
    expect(answer.skipped[0]?.message).toMatch(/^Walter Brandt .* 30 days.* Feb 5, 2027/);
  });

  it('refuses bad input and missing set-up, and sends nothing', async () => {
    const agency = await reviewingAgency(server);
    const people = [
      await addContact(agency, 'Al'),
      await addContact(agency, 'Bartholomew'.repeat(9)),
    ];
    for (const wrong of [
      { template: 'Please review us' },
      { template: 'Hi {name} {link}' },
      { template: undefined },
      { spanishTemplate: 'Sin enlace' },
      { template: `${'x'.repeat(1500)} {first_name} {link}` },
      { contactIds: [] },
      { contactIds: Array.from({ length: 1001 }, String) },
    ]) {
      expect((await tryInviting(server, agency, people, wrong)).status).toBe(422);
    }
    await agency.api.patch('/business', { reviewLink: null });
    expect(await tryInviting(server, agency, people)).toMatchObject({
      status: 422,
      body: { error: { code: 'no_review_link' } },
    });
    expect(await invitesOf(agency)).toEqual([]);

    const numberless = await server.agency({ practice: false });
    await numberless.api.patch('/business', { reviewLink: 'reviews.example/us' });
    expect(
      await tryInviting(server, numberless, [await addContact(numberless, 'Al')]),
    ).toMatchObject({
      status: 422,
      body: { error: { code: 'no_business_number' } },
    });
  });

  it('waits for 08:00 through the night when the clocks change, unless told to send now', async () => {
    const agency = await reviewingAgency(server, '2027-03-13T22:30:00-05:00');
    const [later, now] = [await addContact(agency, 'Later'), await addContact(agency, 'Now')];
    const morning = '2027-03-14T12:00:00.000Z';
    expect((await preview(agency, [later])).opensAt).toBe(morning);
    await invite(agency, [later]);
    await invite(agency, [now], { sendNow: true });
    await letLeave(server);
    await travel(server, agency, '2027-03-14T07:59:59-04:00');
    expect(await invitesOf(agency)).toMatchObject([
      { status: 'sent' },
      { status: 'queued', sentAt: morning },
    ]);
    await server.settle(1000);
    expect((await agency.outbox()).map(({ to }) => to)).toEqual([later.phone, now.phone]);
  });

  it('shows a batch’s progress, and stops the rest without using up their 30 days', async () => {
    const agency = await reviewingAgency(server);
    const people = await Promise.all(
      Array.from({ length: 55 }, (_, n) => addContact(agency, `P ${n}`)),
    );
    await invite(agency, people);
    await letLeave(server);
    const batches = async (): Promise<InviteBatch[]> =>
      (await agency.api.get<Page<InviteBatch>>('/review-invites/batches')).items;
    const [batch] = await batches();
    expect(batch).toMatchObject({ total: 55, queued: 53 });

    expect(await agency.api.post(`/review-invites/batches/${batch?.id}/stop`)).toEqual({
      stopped: 53,
    });
    await letLeave(server, 2);
    expect(await agency.outbox()).toHaveLength(2);
    expect(await batches()).toEqual([]);
    expect((await invitesOf(agency, 'status=failed'))[0]).toMatchObject({ failure: 'stopped' });
    const { recipients } = await preview(agency, people);
    expect(recipients.filter(({ obstacle }) => !obstacle)).toHaveLength(53);
  });

  it('never sends what was queued to someone who then opted out, was paused or changed number', async () => {
    const agency = await reviewingAgency(server, '2027-01-06T23:00:00-05:00');
    const [edna, dana, irene, moved] = [
      await addContact(agency, 'Edna Whitlock'),
      await addContact(agency, 'Dana Whitlock'),
      await addContact(agency, 'Irene Kowalski'),
      await addContact(agency, 'Frank Delgado'),
    ];
    await agency.api.post(`/contacts/${dana.id}/circle`, {
      otherId: edna.id,
      relation: 'daughter',
    });
    await invite(agency, [dana, irene, moved]);
    await agency.api.put(`/contacts/${edna.id}/review-pause`, {
      cause: 'bereavement',
      wholeCircle: true,
    });
    await agency.api.patch(`/contacts/${irene.id}`, { smsOptOut: true });
    await agency.api.patch(`/contacts/${moved.id}`, { phone: '+12025550177' });
    await travel(server, agency, '2027-01-07T08:00:00-05:00');
    await letLeave(server, 3);

    expect(await agency.outbox()).toEqual([]);
    const invites = await invitesOf(agency);
    expect(invites.map(({ failure }) => failure)).toEqual([
      'number_changed',
      'opted_out',
      'stopped',
    ]);
    const retry = `/messages/${invites[2]?.messageId}/retry`;
    expect((await server.ask(agency.admin, 'POST', retry)).status).toBe(409);
    await agency.api.put(`/contacts/${dana.id}/review-pause`, { cause: null });
    await agency.api.post(retry);
    await letLeave(server);
    expect(await agency.outbox()).toMatchObject([{ to: dana.phone }]);
  });

  it('keeps templates for the whole business', async () => {
    const [agency, other] = [await reviewingAgency(server), await server.agency()];
    const own = { en: 'Thanks! {link}', es: '¡Gracias! {link}' };
    await (await agency.addColleague()).api.put('/review-templates', own);
    expect(
      (await server.ask(agency.admin, 'PUT', '/review-templates', { ...own, es: 'x' })).status,
    ).toBe(422);
    expect(await agency.api.get('/review-templates')).toEqual(own);
    expect(await other.api.get('/review-templates')).toEqual(DEFAULT_TEMPLATES);
  });
});
