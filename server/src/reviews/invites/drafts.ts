import type { InvitePreview } from '@home-care-crm/core/reviews/invites';
import { writeInvite } from '@home-care-crm/core/reviews/inviteText';
import type { InviteRequest } from '@home-care-crm/core/reviews/schemas';
import { nextSendTime } from '@home-care-crm/core/texting/sendWindow';
import { isoTime } from '../../platform/clock';
import { presentCandidates, presentPerson, standingsOf, type Standing } from '../asking/standing';
import type { Reading } from '../scope';
import { linkOrigin, nextCodes } from './links';

export interface Draft {
  contact: Standing;
  code: string;
  text: string;
}

/** The preview and the sending both take their texts from here, so the two cannot differ. */
export async function draftInvites(
  scope: Reading,
  secret: string,
  { contactIds, template, spanishTemplate = template }: InviteRequest,
): Promise<Draft[]> {
  const contacts = await standingsOf(scope, contactIds);
  const codes = await nextCodes(
    scope,
    secret,
    contacts.map(({ id }) => id),
  );
  const { name: business, reviewLink } = scope.business;
  const origin = linkOrigin(scope);
  const templates = { en: template, es: spanishTemplate };
  return contacts.map(contact => {
    const { language } = contact;
    const code = codes.get(contact.id) ?? '';
    const link = origin ? `${origin}/r/${code}` : (reviewLink ?? '{link}');
    const person = { ...presentPerson(contact), language };
    return {
      contact,
      code,
      text: writeInvite(templates[language], { contact: person, business, link }),
    };
  });
}

export async function previewInvites(scope: Reading, drafts: Draft[]): Promise<InvitePreview> {
  const contacts = drafts.map(({ contact }) => contact);
  const candidates = await presentCandidates(scope, contacts, { together: true });
  const opensAt = nextSendTime(scope.now, scope.business.timeZone);
  return {
    recipients: candidates.map((candidate, at) => ({ ...candidate, text: drafts[at]?.text ?? '' })),
    opensAt: opensAt > scope.now ? isoTime(opensAt) : null,
    countsClicks: linkOrigin(scope) !== null,
  };
}
