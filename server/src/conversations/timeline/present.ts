import type { Call } from '@home-care-crm/core/calls/types';
import type { Message } from '@home-care-crm/core/conversations/message';
import type { Review } from '@home-care-crm/core/reviews/types';
import { isoTime } from '../../platform/clock';
import type { Db } from '../../platform/database/db';
import type { CallRow } from '../../platform/database/tables/calls';
import type { MessageRow } from '../../platform/database/tables/conversations';
import type { ReviewRow } from '../../platform/database/tables/reviews';
import { fromJson } from '../../platform/database/tables/values';

export function presentCall(row: CallRow): Call {
  const { id, threadId, direction, outcome, durationSec, userId } = row;
  const startedAt = isoTime(row.startedAt);
  return { id, threadId, direction, outcome, durationSec, userId, startedAt };
}

export function presentReview(row: ReviewRow): Review {
  const { id, threadId, source, rating, text, author, url } = row;
  const postedAt = isoTime(row.postedAt);
  return { id, threadId, source, rating, text, author, postedAt, url, canReply: !!row.canReply };
}

function plainMessage(row: MessageRow): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    kind: row.kind,
    channel: row.channel,
    direction: row.direction,
    origin: row.origin,
    body: row.body,
    status: row.status,
    externalId: row.externalId,
    clientId: row.clientId,
    authorId: row.authorId,
    authorName: row.authorName,
    identityId: row.identityId,
    phone: row.phone,
    sourceName: row.sourceName,
    replyToId: row.replyToId,
    attachments: row.attachments ? fromJson(row.attachments) : [],
    sendAt: isoTime(row.sendAt),
    holdReason: row.holdReason,
    failure: row.failure,
    practice: row.practice === 1,
    version: row.version,
    createdAt: isoTime(row.createdAt),
    event: row.event ? fromJson(row.event) : undefined,
  };
}

/** Adds each message's call or review, with at most one query for each kind. */
export async function presentMessages(db: Db, rows: MessageRow[]): Promise<Message[]> {
  const callIds = rows.flatMap(({ callId }) => callId ?? []);
  const reviewIds = rows.flatMap(({ reviewId }) => reviewId ?? []);
  const calls = callIds.length
    ? await db.selectFrom('calls').selectAll().where('id', 'in', callIds).execute()
    : [];
  const reviews = reviewIds.length
    ? await db.selectFrom('reviews').selectAll().where('id', 'in', reviewIds).execute()
    : [];
  return rows.map(row => {
    const message = plainMessage(row);
    const call = calls.find(({ id }) => id === row.callId);
    const review = reviews.find(({ id }) => id === row.reviewId);
    if (call) message.call = presentCall(call);
    if (review) message.review = presentReview(review);
    return message;
  });
}

export async function presentMessage(db: Db, row: MessageRow): Promise<Message> {
  return (await presentMessages(db, [row]))[0] as Message;
}
