import type { PageQuery } from '@home-care-crm/core/common/fields';
import type { Page } from '@home-care-crm/core/common/types';
import { wordsOf } from '@home-care-crm/core/common/words';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../platform/database/db';
import { cutPage, readCursor, readPage, type PageOrder } from '../platform/database/paging';

interface Named {
  sortName: string;
  id: string;
}

const BY_NAME: PageOrder<Named, 'sortName' | 'contacts.id'> = {
  columns: ['sortName', 'contacts.id'],
  kinds: ['string', 'string'],
  direction: 'asc',
  keyOf: row => [row.sortName, row.id],
};

/**
 * Contacts by name, beginning at the word that was searched for and going round. Thousands of
 * Josés are then found at once, not after walking everyone from A to J.
 */
export async function pageByName<Row extends Named>(
  contacts: SelectQueryBuilder<Tables, 'contacts', Row>,
  { q = '', limit, cursor }: PageQuery & { q?: string },
): Promise<Page<Row>> {
  const [start = ''] = wordsOf(q);
  if (start === '') return readPage(contacts, BY_NAME, { limit, cursor });
  const before = contacts.where('sortName', '<', start);
  const [reached] = cursor ? readCursor(cursor, BY_NAME.kinds) : [start];
  if (String(reached) < start) return readPage(before, BY_NAME, { limit, cursor });

  const onward = cursor ? contacts : contacts.where('sortName', '>=', start);
  const page = await readPage(onward, BY_NAME, { limit, cursor });
  if (page.nextCursor) return page;
  const rest = await readPage(before, BY_NAME, { limit: limit + 1 - page.items.length });
  return cutPage([...page.items, ...rest.items], limit, row => BY_NAME.keyOf(row));
}
