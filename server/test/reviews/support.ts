import type { Page } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { InvitePreview, InvitesSent, ReviewInvite } from '@home-care-crm/core/reviews/invites';
import type { ListedReview } from '@home-care-crm/core/reviews/types';
import { signInToAgency, type Agency } from '../../../scripts/support/agency';
import { START_TIME, type Answer, type TestServer } from '../support/testServer';

export const REVIEW_LINK = 'https://reviews.example/willow';
export const TEMPLATE = 'Hi {first_name}, please review {business}: {link}';
export const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1';

/** A new agency with a review link, with the clock set to `time`. */
export async function reviewingAgency(server: TestServer, time?: string): Promise<Agency> {
  server.now = time ? Date.parse(time) : START_TIME;
  const agency = await server.agency();
  await agency.api.patch('/business', { reviewLink: REVIEW_LINK });
  return agency;
}

/** Moves the clock, and signs the admin in again, whose token it has outrun. */
export async function travel(server: TestServer, agency: Agency, time: string): Promise<void> {
  await server.settle(Date.parse(time) - server.now);
  Object.assign(agency, await signInToAgency(server.url, agency.admin));
}

let lastNumber = 1000;

export function addContact({ api }: Agency, name: string, more = {}): Promise<Contact> {
  return api.post('/contacts', { name, type: 'client', phone: `+1202555${++lastNumber}`, ...more });
}

export const askingFor = (people: { id: string }[], more = {}): object => ({
  contactIds: people.map(({ id }) => id),
  template: TEMPLATE,
  ...more,
});

export const invite = ({ api }: Agency, people: Contact[], more = {}): Promise<InvitesSent> =>
  api.post('/review-invites', askingFor(people, more));

export const preview = ({ api }: Agency, people: Contact[], more = {}): Promise<InvitePreview> =>
  api.post('/review-invites/preview', askingFor(people, more));

export const tryInviting = (
  server: TestServer,
  { admin }: Agency,
  people: { id: string }[],
  more = {},
): Promise<Answer<unknown>> =>
  server.ask(admin, 'POST', '/review-invites', askingFor(people, more));

export async function invitesOf({ api }: Agency, query = ''): Promise<ReviewInvite[]> {
  return (await api.get<Page<ReviewInvite>>(`/invites?${query}`)).items;
}

export async function reviewsOf({ api }: Agency, query = ''): Promise<ListedReview[]> {
  return (await api.get<Page<ListedReview>>(`/reviews?${query}`)).items;
}

/** Lets that many paced texts leave, and their receipts come. */
export async function letLeave(server: TestServer, count = 1): Promise<void> {
  await server.settle();
  for (let second = 0; second < count; second++) await server.settle(1000);
}

/** The path of the link in the last text that left. */
export async function lastLink(agency: Agency): Promise<string> {
  return /\/r\/\w+/.exec((await agency.outbox())[0]?.body ?? '')?.[0] ?? '';
}

export function tap(
  server: TestServer,
  path: string,
  agent = SAFARI,
  method = 'GET',
): Promise<Answer<string>> {
  return server.ask(null, method, path, undefined, { 'user-agent': agent });
}
