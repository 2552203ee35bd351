import type { Contact } from '@home-care-crm/core/contacts/types';
import { isoTime } from '../platform/clock';
import type { ContactRow } from '../platform/database/tables/contacts';
import { fromJson } from '../platform/database/tables/values';

export function presentContact(row: ContactRow): Contact {
  return {
    id: row.id,
    businessId: row.businessId,
    threadId: row.threadId,
    name: row.name,
    named: row.named === 1,
    phone: row.phone,
    email: row.email,
    type: row.type,
    tags: fromJson(row.tags),
    smsOptOut: row.optOutBy !== null,
    optOutBy: row.optOutBy,
    language: row.language,
    practice: row.practice === 1,
    createdAt: isoTime(row.createdAt),
  };
}
