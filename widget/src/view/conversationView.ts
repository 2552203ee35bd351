import type { ChatSite } from '@home-care-crm/core/chat/types';
import type { Memory } from '../chat/memory';
import type { ChatVisit } from '../chat/visit';
import { WORDS } from '../words';
import { composerView } from './composerView';
import { arrange, button, element, type View } from './dom';
import { dayRow, messageRow, unsentRow } from './rows';

const NEAR_END_PX = 80;

export function conversationView(site: ChatSite, visit: ChatVisit, memory: Memory): View {
  const words = WORDS[visit.language];
  const earlier = button({ class: 'link', onclick: () => void visit.showEarlier() }, words.earlier);
  const log = element('div', { role: 'log', class: 'log', 'aria-label': words.conversation });
  const note = element('p', { class: 'hint centred' });
  const content = element('div', { class: 'content' }, earlier, log, note);
  const scroller = element('div', { class: 'scroller', tabindex: '0' }, content);
  const offline = element('p', { class: 'notice', role: 'status' });
  const composer = composerView(visit, memory, () => (atEnd = true));

  let atEnd = true;
  let lastTop = 0;
  scroller.addEventListener('scroll', () => {
    const { scrollHeight, scrollTop, clientHeight } = scroller;
    // Growing content also moves the end away; only scrolling up lets go of it.
    atEnd =
      scrollHeight - scrollTop - clientHeight < NEAR_END_PX || (atEnd && scrollTop >= lastTop);
    lastTop = scrollTop;
  });
  const sizes = new ResizeObserver(() => atEnd && scroller.scrollTo(0, scroller.scrollHeight));
  sizes.observe(content);
  sizes.observe(scroller);

  // Rows are kept between updates, so a screen reader announces only the new ones.
  const rows = new Map<string, HTMLElement>();
  function row(key: string, make: () => HTMLElement): HTMLElement {
    const node = rows.get(key) ?? make();
    rows.set(key, node);
    return node;
  }

  function update(): void {
    const wanted = new Set<HTMLElement>();
    for (const message of visit.messages) {
      const time = new Date(message.createdAt);
      wanted.add(row(time.toDateString(), () => dayRow(time, visit.language)));
      wanted.add(row(message.id, () => messageRow(message, site, visit)));
    }
    for (const item of visit.unsent.items) {
      wanted.add(row(`${item.clientId}:${item.problem}`, () => unsentRow(item, visit)));
    }
    arrange(log, [...wanted]);
    earlier.hidden = !visit.earlierCursor;
    note.textContent = visit.messages.length === 0 ? words.loading : words.waiting;
    note.hidden = visit.messages.some(message => !message.fromVisitor);
    const notice = visit.reachable ? '' : words.offline;
    if (offline.textContent !== notice) offline.textContent = notice;
  }

  return {
    node: element('div', { class: 'conversation' }, scroller, offline, composer.node),
    update,
    focus: composer.focus,
  };
}
