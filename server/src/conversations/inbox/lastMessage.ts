import type { Channel } from '@home-care-crm/core/conversations/channels';
import type { Message } from '@home-care-crm/core/conversations/message';
import type { LastMessage, Wordless } from '@home-care-crm/core/conversations/thread';

const SNIPPET = /^.{0,140}/su;

const CALL_SNIPPETS = { missed: 'Missed call', voicemail: 'Voicemail', answered: 'Call' };

function withoutWords({ call, review, attachments }: Message): [string, Wordless?] {
  if (call) {
    const { outcome, durationSec } = call;
    const unanswered = call.direction === 'out' || outcome === null;
    const snippet = CALL_SNIPPETS[unanswered ? 'answered' : outcome];
    return [snippet, { type: 'call', outcome, durationSec }];
  }
  if (review) return [`${review.rating}-star review`, { type: 'rating' }];
  const count = attachments.length;
  if (count === 0) return [''];
  const noun = attachments.every(({ mimeType }) => mimeType.startsWith('image/'))
    ? 'photo'
    : 'file';
  return [`${count} ${noun}${count === 1 ? '' : 's'}`, { type: `${noun}s`, count }];
}

/** What the inbox shows of a conversation message. */
export function summarize(message: Message): LastMessage {
  const words = SNIPPET.exec(message.body.replace(/\s+/g, ' ').trim())?.[0];
  const [snippet, wordless] = words ? [words] : withoutWords(message);
  const { id, direction, authorId, review } = message;
  const channel = message.channel as Channel;
  return { id, channel, direction, snippet, authorId, rating: review?.rating, wordless };
}
