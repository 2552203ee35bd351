import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { Candidate } from '@home-care-crm/core/reviews/invites';
import { describe, expect, it } from 'vitest';
import type { Agency } from '../../../scripts/support/agency';
import { createContacts } from '../../src/contacts/store';
import { serverForFile } from '../support/testServer';
import { addContact, invite, letLeave, preview, reviewingAgency, travel } from './support';

const server = serverForFile();

/** Through every page, two at a time. */
async function listed({ api }: Agency, query: string): Promise<string[]> {
  const names: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Candidate> = await api.get(
      `/review-candidates?limit=2&cursor=${cursor}&${query}`,
    );
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  }
  return names;
}

const link = (
  { api }: Agency,
  person: Contact,
  relation: string,
  other: Contact,
): Promise<unknown> => api.post(`/contacts/${person.id}/circle`, { otherId: other.id, relation });

async function inTouch(agency: Agency, name: string, more = {}): Promise<Contact> {
  const contact = await addContact(agency, name, more);
  await server.settle(1000);
  await agency.text(contact.phone ?? '', 'Hello');
  return contact;
}

async function giveReview(agency: Agency, contact: Contact): Promise<void> {
  await agency.receive({ channel: 'review', from: 'A reviewer', body: 'Fine', rating: 2 });
  const { contactId: otherId } = await agency.findThread('reviewer');
  await agency.api.post(`/contacts/${contact.id}/merge`, { otherId });
}

describe('choosing whom to ask', () => {
  it('starts with clients and family who were in touch lately, never asked and never reviewed', async () => {
    const agency = await reviewingAgency(server, '2026-10-01T15:00:00Z');
    await inTouch(agency, 'Long Ago');
    const asked = await addContact(agency, 'Asked Once');
    await invite(agency, [asked]);
    await letLeave(server);
    await travel(server, agency, '2027-01-06T15:00:00Z');
    await agency.text(asked.phone ?? '', 'Hello');

    const edna = await inTouch(agency, 'Edna Client', { tags: ['North'] });
    await link(agency, await inTouch(agency, 'Dana Daughter', { type: 'other' }), 'daughter', edna);
    await link(
      agency,
      await inTouch(agency, 'Carl Manager', { type: 'other' }),
      'caseManager',
      edna,
    );
    await link(agency, await inTouch(agency, 'Rosa Carer', { type: 'caregiver' }), 'friend', edna);
    await inTouch(agency, 'Some Stranger', { type: 'other' });
    await inTouch(agency, 'Opted Out', { smsOptOut: true });
    await addContact(agency, 'Never Heard', { tags: ['North'] });
    await giveReview(agency, await inTouch(agency, 'Has Written'));
    const closed = await inTouch(agency, 'José Closed');
    await agency.api.patch(`/threads/${closed.threadId}`, { status: 'closed' });

    expect(await listed(agency, 'list=ready')).toEqual([
      'José Closed',
      'Dana Daughter',
      'Edna Client',
    ]);
    expect(await listed(agency, 'list=ready&tag=north')).toEqual(['Edna Client']);
    expect(await listed(agency, 'tag=North')).toEqual(['Edna Client', 'Never Heard']);
    expect(await listed(agency, 'list=caregiver')).toEqual(['Rosa Carer']);
    expect(await listed(agency, 'q=jose')).toEqual(['José Closed']);
    expect(await agency.api.get('/review-candidates/counts')).toEqual({
      ready: 3,
      client: 7,
      caregiver: 1,
      other: 3,
    });
    expect(await agency.api.get('/review-candidates/ids?list=ready&q=edna')).toEqual({
      contactIds: [edna.id],
      more: false,
    });
  });

  it('warns of a caregiver, a reviewer and a second member of a circle, and still sends', async () => {
    const agency = await reviewingAgency(server);
    const [edna, dana, paul, neighbour] = [
      await addContact(agency, 'Edna'),
      await addContact(agency, 'Dana'),
      await addContact(agency, 'Paul'),
      await addContact(agency, 'Howard'),
    ];
    const rosa = await addContact(agency, 'Rosa', { type: 'caregiver' });
    await link(agency, dana, 'daughter', edna);
    await link(agency, paul, 'son', edna);
    for (const client of [edna, neighbour]) await link(agency, rosa, 'caregiver', client);
    await giveReview(agency, neighbour);

    const chosen = [dana, paul, rosa, neighbour];
    expect((await preview(agency, chosen)).recipients.map(({ cautions }) => cautions)).toEqual([
      [],
      [{ type: 'same_circle', name: 'Dana' }],
      [{ type: 'caregiver' }],
      [{ type: 'reviewed' }],
    ]);
    expect((await invite(agency, chosen)).invites).toHaveLength(4);
    expect(await agency.api.get(`/contacts/${edna.id}/review-standing`)).toMatchObject({
      obstacle: null,
      cautions: [{ type: 'same_circle' }],
    });
    const pause = { cause: 'hospital', wholeCircle: true };
    const paused = await agency.api.put<{ contactIds: string[] }>(
      `/contacts/${dana.id}/review-pause`,
      pause,
    );
    expect(paused.contactIds.sort()).toEqual([edna.id, dana.id, paul.id].sort());
  });

  it('finds each match once, beginning with the names that begin so', async () => {
    const agency = await reviewingAgency(server);
    const names = ['Lee Park', 'Leeann Fox', 'Zoe Lee', 'Ann Lee', 'Bea Leeds'];
    for (const name of [...names, 'Max Hill']) await addContact(agency, name);
    expect(await listed(agency, 'q=lee')).toEqual(names);
    expect(await listed(agency, 'q=zoe')).toEqual(['Zoe Lee']);
  });

  it('keeps a pause through a merge', async () => {
    const agency = await reviewingAgency(server);
    const [kept, folded] = [await addContact(agency, 'Sam'), await addContact(agency, 'Samuel')];
    await agency.api.put(`/contacts/${folded.id}/review-pause`, { cause: 'bereavement' });
    await agency.api.post(`/contacts/${kept.id}/merge`, { otherId: folded.id });
    expect((await preview(agency, [kept])).recipients[0]?.obstacle).toEqual({
      reason: 'paused',
      cause: 'bereavement',
    });
  });

  it('selects from a list of over 1,000 only those who can be asked', async () => {
    const agency = await reviewingAgency(server);
    const drafts = Array.from({ length: 1000 }, (_, n) => ({ name: `A ${n}`, identities: [] }));
    await server.ctx.write(agency.business.id, tx => createContacts(tx, drafts));
    const zoe = await addContact(agency, 'Zoe');
    expect(await agency.api.get('/review-candidates/ids')).toEqual({
      contactIds: [zoe.id],
      more: false,
    });
  });
});
