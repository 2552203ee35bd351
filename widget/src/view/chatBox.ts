import type { ChatSite } from '@home-care-crm/core/chat/types';
import type { Memory } from '../chat/memory';
import type { ChatVisit } from '../chat/visit';
import conversationStyles from '../styles/conversation.css';
import frameStyles from '../styles/frame.css';
import introStyles from '../styles/intro.css';
import { WORDS } from '../words';
import { conversationView } from './conversationView';
import { button, element, type View } from './dom';
import { glyph } from './glyphs';
import { introView, type IntroAnswers } from './introView';

const PHONE = '(max-width: 520px), (max-height: 520px)';

interface ChatBoxOptions {
  site: ChatSite;
  visit: ChatVisit;
  memory: Memory;
  fillsPage: boolean;
}

export function mountChatBox(host: HTMLElement, options: ChatBoxOptions): void {
  const { site, visit, memory, fillsPage } = options;
  const root = isolate(host);
  const launcher = button({ class: 'launcher', onclick: () => setOpen(true) });
  const panel = fillsPage
    ? element('main', { class: 'panel page' })
    : element('dialog', {
        class: 'panel',
        'aria-label': site.name,
        onclose: () => setOpen(false),
        onkeydown: event => (event as KeyboardEvent).key === 'Escape' && setOpen(false),
      });
  const dialog = panel instanceof HTMLDialogElement ? panel : null;
  let answers: IntroAnswers = {};
  let shown: { view: View; started: boolean };

  function header(): HTMLElement {
    const words = WORDS[visit.language];
    const other = visit.language === 'en' ? 'es' : 'en';
    const switchLanguage = (): void => {
      visit.language = other;
      memory.set('language', other);
      build();
      panel.querySelector<HTMLElement>('.language')?.focus();
    };
    return element(
      'div',
      { class: 'top' },
      element(
        'div',
        { class: 'titles' },
        element(fillsPage ? 'h1' : 'h2', {}, site.name),
        element('p', {}, words.subtitle),
      ),
      button({ class: 'language', lang: other, onclick: switchLanguage }, words.otherLanguage),
      dialog &&
        button({ 'aria-label': words.minimise, onclick: () => setOpen(false) }, glyph('minimise')),
    );
  }

  function build(): void {
    if (visit.started) answers = {};
    const view = visit.started
      ? conversationView(site, visit, memory)
      : introView(site, visit, answers);
    shown = { view, started: visit.started };
    panel.lang = launcher.lang = visit.language;
    panel.replaceChildren(header(), view.node);
    update();
  }

  function update(): void {
    if (shown.started !== visit.started) {
      build();
      return shown.view.focus();
    }
    shown.view.update();
    const replyIds = visit.messages.filter(each => !each.fromVisitor).map(each => each.id);
    const latest = replyIds.at(-1);
    if (latest && dialog?.open !== false) memory.set('lastReadId', latest);
    const unread = replyIds.length - 1 - replyIds.indexOf(memory.get('lastReadId') ?? '');
    const words = WORDS[visit.language];
    launcher.replaceChildren(glyph('chat'), words.open);
    if (unread === 0) return;
    const label = element('span', { class: 'unseen' }, `, ${words.unread} `);
    launcher.append(element('span', { class: 'badge' }, label, String(unread)));
  }

  function setOpen(open: boolean): void {
    if (!dialog || launcher.hidden === open) return;
    launcher.hidden = open;
    memory.set('open', open);
    if (!open) dialog.close();
    // On a phone the chat covers the page, so the page must not take focus meanwhile.
    else if (matchMedia(PHONE).matches) dialog.showModal();
    else dialog.show();
    update();
    (open ? shown.view : launcher).focus();
  }

  root.append(...(dialog ? [launcher, panel] : [panel]));
  followKeyboard(panel);
  visit.onChange = update;
  build();
  if (dialog && visit.started && memory.get('open') && !matchMedia(PHONE).matches) {
    // Carried over from the last page: shown again, but without taking the focus.
    dialog.open = launcher.hidden = true;
  }
}

function isolate(host: HTMLElement): ShadowRoot {
  const root = host.attachShadow({ mode: 'open' });
  // A constructed sheet needs no 'unsafe-inline' from the site's Content-Security-Policy.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(frameStyles + introStyles + conversationStyles);
  root.adoptedStyleSheets = [sheet];
  // The site's keyboard shortcuts cannot see that the focus is in one of our fields.
  for (const type of ['keydown', 'keypress', 'keyup']) {
    root.addEventListener(type, event => event.stopPropagation());
  }
  return root;
}

/** iPhones lay the keyboard over the page instead of resizing it. */
function followKeyboard(panel: HTMLElement): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  const fit = (): void => {
    const zoomed = viewport.scale > 1.01;
    panel.style.setProperty('--visible-height', zoomed ? '100%' : `${viewport.height}px`);
    panel.style.setProperty('--visible-top', zoomed ? '0' : `${viewport.offsetTop}px`);
  };
  viewport.addEventListener('resize', fit);
  viewport.addEventListener('scroll', fit);
  fit();
}
