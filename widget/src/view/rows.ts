import type { ChatSite, VisitorMessage } from '@home-care-crm/core/chat/types';
import type { Language } from '@home-care-crm/core/common/language';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { Unsent } from '../chat/unsentQueue';
import type { ChatVisit } from '../chat/visit';
import { WORDS } from '../words';
import { button, element, type Child } from './dom';
import { glyph } from './glyphs';

const WEB_LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

function withLinks(text: string): Child[] {
  return text
    .split(WEB_LINK)
    .map((part, place) =>
      place % 2 ? element('a', { href: part, target: '_blank', rel: 'noreferrer' }, part) : part,
    );
}

/** A file needs the visitor's token, so it is fetched and shown from memory. */
function fileView({ id, name, mimeType }: Attachment, visit: ChatVisit): HTMLElement {
  const link = element('a', { class: 'file', download: name }, glyph('file'), name);
  const holder = element('div', {}, link);
  function show(blob: Blob): void {
    link.href = URL.createObjectURL(blob);
    holder.replaceChildren(link);
    if (!mimeType.startsWith('image/')) return;
    // A format that this browser cannot draw stays a download.
    const photo = element('img', { src: link.href, alt: name });
    photo.onload = () => link.replaceChildren(photo);
  }
  function offerRetry(): void {
    const label = `${WORDS[visit.language].fileFailed} ${name}`;
    holder.replaceChildren(button({ class: 'file', onclick: load }, label));
  }
  const load = (): void => void visit.download(id).then(show, offerRetry);
  load();
  return holder;
}

export function dayRow(day: Date, language: Language): HTMLElement {
  const label = day.toLocaleDateString(language, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return element('p', { class: 'day' }, label);
}

export function messageRow(message: VisitorMessage, site: ChatSite, visit: ChatVisit): HTMLElement {
  const words = WORDS[visit.language];
  const time = new Date(message.createdAt).toLocaleTimeString(visit.language, {
    timeStyle: 'short',
  });
  const byline = message.fromVisitor ? words.sent : (message.authorName ?? site.name);
  return element(
    'div',
    { class: message.fromVisitor ? 'row mine' : 'row' },
    message.fromVisitor && element('span', { class: 'unseen' }, `${words.you}: `),
    ...message.attachments.map(attachment => fileView(attachment, visit)),
    message.body && element('p', { class: 'words' }, ...withLinks(message.body)),
    element('small', {}, `${byline} · ${time}`),
  );
}

export function unsentRow(item: Unsent, visit: ChatVisit): HTMLElement {
  const words = WORDS[visit.language];
  return element(
    'div',
    { class: 'row mine' },
    element('p', { class: 'words' }, item.file?.name ?? item.body),
    element('small', { class: item.problem && 'problem' }, item.problem ?? words.sending),
    item.problem &&
      element(
        'div',
        {},
        button({ class: 'link', onclick: () => visit.unsent.remove(item.clientId) }, words.discard),
        button({ class: 'link', onclick: () => visit.unsent.retry(item) }, words.retry),
      ),
  );
}
