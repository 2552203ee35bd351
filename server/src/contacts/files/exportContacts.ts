import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ContactDetail } from '@home-care-crm/core/contacts/types';
import { stringify } from 'csv-stringify/sync';
import { guardCell } from '../../imports/cells';
import type { BusinessScope } from '../../platform/database/owned';
import { pageByName } from '../../search/pageByName';
import { identitiesByContact } from '../identities';
import { withIdentities } from '../present';
import { BETWEEN_VALUES, TEXTED_STOP } from './readPerson';

const CONTACTS_PER_TURN = 250;
const OPT_OUTS = { contact: TEXTED_STOP, staff: 'yes' };

function writeTags(tags: string[]): string {
  const isPlain = tags.every(tag => !/[;,|]/.test(tag));
  return isPlain ? tags.join('; ') : [...tags, ''].join(` ${BETWEEN_VALUES} `).trim();
}

const COLUMNS: Record<string, (contact: ContactDetail) => string> = {
  Name: ({ name, named }) => (named ? name : ''),
  Phone: ({ phone }) => phone ?? '',
  'Other phones': ({ otherPhones }) => otherPhones.join('; '),
  Email: ({ email }) => email ?? '',
  Type: ({ type }) => type,
  Tags: ({ tags }) => writeTags(tags),
  'Opted out': ({ optOutBy }) => (optOutBy ? OPT_OUTS[optOutBy] : 'no'),
  Language: ({ language }) => language,
  'Practice contact': ({ practice }) => (practice ? 'yes' : 'no'),
  'Contact ID': ({ id }) => id,
};

// Where Excel splits cells at semicolons, an unquoted one could open a formula.
const CSV = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

/** A CSV file, in pieces, that the import reads back unchanged. */
export async function* exportContacts({ db, businessId }: BusinessScope): AsyncGenerator<string> {
  // Without the byte-order mark, Excel garbles accents.
  yield stringify([Object.keys(COLUMNS)], { ...CSV, bom: true });
  const contacts = db.selectFrom('contacts').selectAll().where('businessId', '=', businessId);
  let cursor: string | undefined;
  do {
    await nextTurn();
    const page = await pageByName(contacts, { limit: CONTACTS_PER_TURN, cursor });
    const ids = page.items.map(({ id }) => id);
    const identities = await identitiesByContact(db, ids);
    const rows = page.items
      .map(row => withIdentities(row, identities.get(row.id) ?? []))
      .map(contact => Object.values(COLUMNS).map(write => guardCell(write(contact))));
    yield stringify(rows, CSV);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
