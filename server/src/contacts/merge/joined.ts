import { distinctTags } from '@home-care-crm/core/contacts/tags';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { flag, fromJson, toJson } from '../../platform/database/tables/values';
import { nameColumns } from '../store';

/** The one contact that two become. Where both have a value, the kept one's stands. */
export function joinedContact(kept: ContactRow, folded: ContactRow): ContactRow {
  const both = [kept, folded];
  const phone = kept.phone ?? folded.phone;
  const optOuts = both.map(({ optOutBy }) => optOutBy);
  return {
    ...kept,
    ...nameColumns(both.find(({ named }) => named)?.name, phone ?? kept.name),
    phone,
    email: kept.email ?? folded.email,
    type: kept.type === 'other' ? folded.type : kept.type,
    tags: toJson(distinctTags(both.flatMap(({ tags }) => fromJson(tags)))),
    optOutBy: optOuts.includes('contact') ? 'contact' : (kept.optOutBy ?? folded.optOutBy),
    // English is what a contact has until someone says otherwise.
    language: kept.language === 'en' ? folded.language : kept.language,
    practice: flag(both.every(({ practice }) => practice)),
    createdAt: Math.min(kept.createdAt, folded.createdAt),
  };
}

export const spareEmailOf = (kept: ContactRow, folded: ContactRow): string | null =>
  kept.email && kept.email !== folded.email ? folded.email : null;

function earliest(times: (number | null)[]): number | null {
  const known = times.filter(time => time !== null);
  return known.length > 0 ? Math.min(...known) : null;
}

/** Whatever needed attention in either thread still does. */
export function joinedThreadState(kept: ThreadRow, folded: ThreadRow): Partial<ThreadRow> {
  const folders = [kept.folder, folded.folder];
  const isClosed = folders.includes('closed') && folders.every(one => !one || one === 'closed');
  return {
    status: isClosed ? 'closed' : 'open',
    snoozedUntil: folders.includes('open')
      ? null
      : earliest([kept.snoozedUntil, folded.snoozedUntil]),
    assigneeId: kept.assigneeId ?? folded.assigneeId,
    unreadCount: kept.unreadCount + folded.unreadCount,
    unreadSince: earliest([kept.unreadSince, folded.unreadSince]),
    hasFailure: flag(kept.hasFailure + folded.hasFailure > 0),
  };
}
