import type { User } from '@home-care-crm/core/accounts/types';
import { mentionsIn } from '@home-care-crm/core/conversations/mentions';
import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';

export interface TextPart {
  kind: 'words' | 'link' | 'phone' | 'mention';
  text: string;
  /** A link's address, or a number in E.164; otherwise empty. */
  target: string;
}

type Span = Omit<TextPart, 'text'> & { start: number; end: number };

const SAFE_LINK = /^(https?|mailto):/i;
/** Searching for numbers is slow, and most messages hold only a time or a date. */
const SEVEN_DIGITS = /(\d\D{0,3}){7}/;

function spansIn(text: string, country: string, staff: User[]): Span[] {
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_LINK.test(href))
    .map(({ start, end, href }): Span => ({ kind: 'link', start, end, target: href }));
  const numbers = SEVEN_DIGITS.test(text)
    ? findPhoneNumbersInText(text, country as CountryCode)
    : [];
  const phones = numbers.map(({ startsAt, endsAt, number }): Span => ({
    kind: 'phone',
    start: startsAt,
    end: endsAt,
    target: number.number,
  }));
  const mentions = mentionsIn(text, staff).map(({ start, end }): Span => ({
    kind: 'mention',
    start,
    end,
    target: '',
  }));
  return [...links, ...phones, ...mentions].sort((first, second) => first.start - second.start);
}

/** Cuts a message at its links, numbers and mentions. The parts join up to the whole again. */
export function textParts(text: string, country: string, staff: User[] = []): TextPart[] {
  const parts: TextPart[] = [];
  let reached = 0;
  for (const { start, end, ...span } of spansIn(text, country, staff)) {
    if (start < reached) continue;
    parts.push({ kind: 'words', target: '', text: text.slice(reached, start) });
    parts.push({ ...span, text: text.slice(start, end) });
    reached = end;
  }
  parts.push({ kind: 'words', target: '', text: text.slice(reached) });
  return parts.filter(part => part.text !== '');
}
