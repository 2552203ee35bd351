import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Memory } from '../chat/memory';
import type { ChatVisit } from '../chat/visit';
import { WORDS } from '../words';
import { button, element, type View } from './dom';
import { glyph } from './glyphs';

export function composerView(
  visit: ChatVisit,
  memory: Memory,
  onSend: () => void,
): Omit<View, 'update'> {
  const words = WORDS[visit.language];
  const problem = element('p', { class: 'problem', role: 'alert' });

  function sendWords(): void {
    const body = input.value.trim();
    input.focus();
    if (!body) return;
    onSend();
    visit.unsent.add({ body });
    input.value = '';
    keepDraft();
  }

  function sendFiles(files: FileList | null | undefined): void {
    const chosen = [...(files ?? [])];
    const fitting = chosen.filter(file => file.size <= LIMITS.attachmentBytes);
    problem.textContent = fitting.length < chosen.length ? words.tooLarge : '';
    if (fitting.length > 0) onSend();
    for (const file of fitting) visit.unsent.add({ body: '', file });
    picker.value = '';
  }

  function keepDraft(): void {
    memory.set('draft', input.value || null);
    input.style.height = 'auto';
    input.style.height = `${input.scrollHeight}px`;
  }

  function askToEnd(asking: boolean): void {
    question.hidden = !asking;
    box.hidden = asking;
    (asking ? keep : input).focus();
  }

  const input = element('textarea', {
    rows: '1',
    placeholder: words.write,
    'aria-label': words.write,
    enterkeyhint: 'send',
    oninput: keepDraft,
    onpaste: event => sendFiles((event as ClipboardEvent).clipboardData?.files),
    onkeydown: event => {
      const { key, shiftKey, isComposing } = event as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      sendWords();
    },
  });
  input.value = memory.get('draft') ?? '';
  const picker = element('input', {
    type: 'file',
    accept: 'image/*,application/pdf',
    multiple: true,
    hidden: true,
    onchange: () => sendFiles(picker.files),
  });
  const box = element(
    'div',
    { class: 'composer' },
    input,
    picker,
    button({ 'aria-label': words.attach, onclick: () => picker.click() }, glyph('photo')),
    button({ class: 'end', onclick: () => askToEnd(true) }, words.end),
    button({ class: 'primary', 'aria-label': words.send, onclick: sendWords }, glyph('send')),
  );
  const keep = button({ class: 'primary', onclick: () => askToEnd(false) }, words.keep);
  const question = element(
    'div',
    { class: 'question', role: 'group', 'aria-label': words.endQuestion, hidden: true },
    element('p', {}, words.endQuestion),
    button({ class: 'link', onclick: () => visit.end() }, words.end),
    keep,
  );
  return {
    node: element('div', { class: 'foot' }, problem, box, question),
    focus: () => input.focus(),
  };
}
