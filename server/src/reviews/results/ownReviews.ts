import { TZDate } from '@date-fns/tz';
import { wordsOf } from '@home-care-crm/core/common/words';
import { RESULTS_KEY } from '@home-care-crm/core/reviews/queryKeys';
import type { ReviewInput } from '@home-care-crm/core/reviews/schemas';
import { startOfDay } from 'date-fns/startOfDay';
import { deleteContact } from '../../contacts/store';
import { receiveReview } from '../../conversations/inbound/receiveReview';
import { DAY, HOUR } from '../../platform/clock';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ReviewRow } from '../../platform/database/tables/reviews';
import { badInput, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { askingChanged, type Reading } from '../scope';
import { isOnlyAReviewer } from './authors';

const SOURCE = 'staff';

/** A review that staff bring in, by hand or from a file. */
export type OwnReview = Pick<
  ReviewRow,
  'source' | 'author' | 'rating' | 'text' | 'url' | 'postedAt'
>;

const dayOf = ({ business }: Reading, time: number): number =>
  startOfDay(new TZDate(time, business.timeZone)).getTime();

const wordingOf = ({ source, author, text }: OwnReview): string =>
  [source, author, text].map(part => wordsOf(part).join(' ')).join('|');

/** Files carry no ids, so a review is known by its day, rating and words, however they are typed. */
export function twinKey(scope: Reading, review: OwnReview): string {
  return `${dayOf(scope, review.postedAt)} ${review.rating} ${wordingOf(review)}`;
}

/** Whichever way they came: one from a connector is not added again from a file. */
export async function findTwins(scope: Reading, review: OwnReview): Promise<ReviewRow[]> {
  const day = dayOf(scope, review.postedAt);
  const sameDay = await scope.db
    .selectFrom('reviews')
    .selectAll()
    .where(eb => eb.and({ businessId: scope.businessId, practice: 0, rating: review.rating }))
    .where('postedAt', '>=', day)
    .where('postedAt', '<', dayOf(scope, day + DAY + 2 * HOUR))
    .execute();
  const wording = wordingOf(review);
  return sameDay.filter(other => wordingOf(other) === wording);
}

/** It gets a contact and a thread like any review, but stays out of the inbox. */
export async function storeOwnReview(tx: Tx, review: OwnReview): Promise<string> {
  const { source: sourceName, author: displayName, rating, url } = review;
  const { message } = await receiveReview(tx, {
    ...{ rating, url, body: review.text, createdAt: review.postedAt },
    origin: 'import',
    source: SOURCE,
    canReply: false,
    identity: { kind: 'review', source: SOURCE, address: newId(), sourceName, displayName },
  });
  return message.reviewId ?? '';
}

export async function addReview(tx: Tx, input: ReviewInput): Promise<ReviewRow> {
  const postedAt = input.postedAt ? Date.parse(input.postedAt) : tx.now;
  if (dayOf(tx, postedAt) > tx.now) {
    throw badInput({ postedAt: { en: 'This is in the future.', es: 'Esta fecha es futura.' } });
  }
  const review = { ...input, postedAt, url: input.url === '' ? null : (input.url ?? null) };
  const [twin] = await findTwins(tx, review);
  if (!twin) return getOwned(tx, 'reviews', await storeOwnReview(tx, review));
  throw new Refusal(409, 'review_exists', {
    en: 'This review is here already.',
    es: 'Esta reseña ya está registrada.',
  });
}

/** Takes back a mistake. The contact goes too, if the review was all that there was to it. */
export async function removeReview(tx: Tx, reviewId: string): Promise<void> {
  const { db } = tx;
  const { id } = await getOwned(tx, 'reviews', reviewId);
  const message = await db
    .selectFrom('messages')
    .selectAll()
    .where('reviewId', '=', id)
    .executeTakeFirst();
  if (message?.origin === 'contact') {
    throw new Refusal(409, 'not_removable', {
      en: 'Only a review that was added by hand or imported can be removed.',
      es: 'Solo se puede quitar una reseña añadida a mano o importada.',
    });
  }
  await db.deleteFrom('reviews').where('id', '=', id).execute();
  tx.emit('records:changed', { key: RESULTS_KEY });
  if (!message) return;

  const { threadId, identityId } = message;
  await db.deleteFrom('messages').where('id', '=', message.id).execute();
  await db.deleteFrom('identities').where('id', '=', identityId).execute();
  tx.emit('message:removed', { id: message.id, threadId });
  askingChanged(tx);
  const bare = await db
    .selectFrom('threads')
    .innerJoin('contacts', 'contacts.id', 'threads.contactId')
    .selectAll('contacts')
    .where(eb => eb.and({ 'threads.id': threadId, type: 'other', email: null }))
    .where(isOnlyAReviewer('contacts.id'))
    .where(eb =>
      eb.not(eb.exists(eb.selectFrom('messages').select('id').where('threadId', '=', threadId))),
    )
    .executeTakeFirst();
  if (bare) await deleteContact(tx, bare);
}
