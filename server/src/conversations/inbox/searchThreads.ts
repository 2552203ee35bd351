import type { Page } from '@home-care-crm/core/common/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import {
  cutPage,
  newestFirst,
  readCursor,
  readPage,
  writeCursor,
} from '../../platform/database/paging';
import { excerptOf } from '../../search/excerpt';
import { contactMatcher, matchesOneByOne } from '../../search/findContacts';
import { findMessages, type FoundMessage } from '../../search/findMessages';
import { soughtWords } from '../../search/terms';
import { loadThreads, type ThreadVersion } from './loadThreads';
import { viewCondition, type InboxCall } from './viewConditions';

/** Stands for the thread's id in a cursor, once the results have moved on to messages. */
const IN_MESSAGES = '';

type Hit = FoundMessage & { thread: ThreadVersion };

async function byPerson(call: InboxCall): Promise<Page<Thread>> {
  const { db, query, actor } = call;
  const matches = await contactMatcher(call, query.q);
  const threads = db
    .selectFrom('threads')
    .select(['id', 'version', 'lastMessageAt'])
    .where(viewCondition(query, actor.userId))
    .where(matches('threads.contactId', 'threads.businessId'));
  const { items, nextCursor } = await readPage(threads, newestFirst('lastMessageAt'), query);
  return { items: await loadThreads(call.ctx, items), nextCursor };
}

async function inViewAndNotByPerson(call: InboxCall, found: FoundMessage[]): Promise<Hit[]> {
  if (found.length === 0) return [];
  const ids = found.map(({ threadId }) => threadId);
  const threads = await call.db
    .selectFrom('threads')
    .select(['id', 'version'])
    .where('id', 'in', ids)
    .where(viewCondition(call.query, call.actor.userId))
    .where(eb => eb.not(eb.parens(matchesOneByOne('threads.contactId', call.query.q ?? ''))))
    .execute();
  const byId = new Map(threads.map(thread => [thread.id, thread]));
  return found.flatMap(message => {
    const thread = byId.get(message.threadId);
    return thread ? [{ ...message, thread }] : [];
  });
}

/** A thread is listed once, at its latest hit, so each page reads on from the top. */
async function latestHits(
  call: InboxCall,
  words: string[],
  before: number,
  count: number,
): Promise<Hit[]> {
  const seen = new Set<string>();
  const hits: Hit[] = [];
  for await (const batch of findMessages(call.ctx, call.businessId, words)) {
    const firsts = batch.filter(({ threadId }) => !seen.has(threadId) && seen.add(threadId));
    const unlisted = firsts.filter(({ position }) => position < before);
    hits.push(...(await inViewAndNotByPerson(call, unlisted)));
    if (hits.length >= count) break;
  }
  return hits;
}

async function byWords(call: InboxCall, before: number, limit: number): Promise<Page<Thread>> {
  const words = soughtWords(call.query.q ?? '');
  const hits = words.length > 0 ? await latestHits(call, words, before, limit + 1) : [];
  if (hits.length === 0) return { items: [], nextCursor: null };
  if (limit === 0) return { items: [], nextCursor: writeCursor([before, IN_MESSAGES]) };

  const { items, nextCursor } = cutPage(hits, limit, ({ position }) => [position, IN_MESSAGES]);
  const ids = items.map(({ messageId }) => messageId);
  const messages = await call.db
    .selectFrom('messages')
    .select(['id', 'threadId', 'body'])
    .where('id', 'in', ids)
    .execute();
  const rows = items.map(({ thread }) => thread);
  const threads = (await loadThreads(call.ctx, rows)).map(thread => {
    const message = messages.find(({ threadId }) => threadId === thread.id);
    const hit = message && { messageId: message.id, excerpt: excerptOf(message.body, words) };
    return { ...thread, hit };
  });
  return { items: threads, nextCursor };
}

/** First the people whose name or number matches, then the threads that hold the words. */
export async function searchThreads(call: InboxCall): Promise<Page<Thread>> {
  const { cursor, limit } = call.query;
  const [position, id] = cursor ? readCursor(cursor, ['number', 'string']) : [];
  if (id === IN_MESSAGES) return byWords(call, Number(position), limit);
  const people = await byPerson(call);
  if (people.nextCursor) return people;
  const rest = await byWords(call, Number.MAX_SAFE_INTEGER, limit - people.items.length);
  return { items: [...people.items, ...rest.items], nextCursor: rest.nextCursor };
}
