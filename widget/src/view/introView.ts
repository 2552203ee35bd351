import { CHAT_INTERESTS, type ChatInterest, type ChatSite } from '@home-care-crm/core/chat/types';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { Refusal } from '../chat/chatApi';
import { randomId } from '../chat/memory';
import type { ChatVisit } from '../chat/visit';
import { WORDS } from '../words';
import { element, type Child, type View } from './dom';
import { glyph } from './glyphs';

type FieldName = 'interest' | 'name' | 'phone' | 'body';

/** Kept outside the form, so that switching language loses nothing. */
export type IntroAnswers = Partial<Record<FieldName | 'clientId', string>>;

const problemLine = (name: string): HTMLElement =>
  element('p', { class: 'problem', id: `${name}-problem`, role: 'alert' });

export function introView(site: ChatSite, visit: ChatVisit, answers: IntroAnswers): View {
  const words = WORDS[visit.language];

  function choice(interest: ChatInterest): HTMLElement {
    const checked = answers.interest === interest;
    return element(
      'label',
      { class: 'choice' },
      element('input', { type: 'radio', name: 'interest', value: interest, checked }),
      element('span', { class: 'disc' }, glyph(interest)),
      element('b', {}, words[interest]),
      element('small', {}, words[`${interest}Hint`]),
    );
  }

  function field(name: FieldName, label: string, kind: Record<string, string>, hint = ''): Child {
    const input = element(kind.rows ? 'textarea' : 'input', {
      ...kind,
      name,
      id: name,
      'aria-describedby': `${name}-problem ${hint && `${name}-hint`}`,
    });
    input.value = answers[name] ?? '';
    return element(
      'div',
      { class: 'field' },
      element('label', { for: name }, label),
      input,
      problemLine(name),
      hint && element('p', { class: 'hint', id: `${name}-hint` }, hint),
    );
  }

  function show(problems: Record<string, string | false>): void {
    for (const line of form.querySelectorAll('.problem')) {
      const name = line.id.replace('-problem', '');
      line.textContent = problems[name] || '';
      form.querySelector(`#${name}`)?.setAttribute('aria-invalid', String(!!problems[name]));
    }
  }

  function refuse(problems: Record<string, string | false>): void {
    show(problems);
    const first = Object.keys(problems).find(name => problems[name]);
    form.querySelector<HTMLElement>(`[name="${first}"]`)?.focus();
  }

  async function begin(): Promise<void> {
    const interest = CHAT_INTERESTS.find(each => each === answers.interest);
    const name = answers.name?.trim();
    if (!interest || !name) {
      return refuse({ interest: !interest && words.chooseOne, name: !name && words.nameMissing });
    }
    submit.setAttribute('aria-disabled', 'true');
    try {
      const clientId = (answers.clientId ??= randomId());
      const body = answers.body?.trim() || words[interest];
      await visit.start({ clientId, interest, name, phone: answers.phone, body });
    } catch (error) {
      if (!(error instanceof Refusal)) return refuse({ form: words.unreachable });
      refuse(Object.keys(error.fields).length > 0 ? error.fields : { form: error.message });
    } finally {
      submit.removeAttribute('aria-disabled');
    }
  }

  const submit = element('button', { class: 'primary' }, words.start);
  const form = element(
    'form',
    {
      class: 'intro',
      novalidate: true,
      oninput: ({ target }) => {
        const { name, value } = target as HTMLInputElement;
        Object.assign(answers, { [name]: value, clientId: undefined });
        show({});
      },
      onsubmit: event => {
        event.preventDefault();
        if (!submit.hasAttribute('aria-disabled')) void begin();
      },
    },
    element(
      'fieldset',
      { 'aria-describedby': 'interest-problem' },
      element('legend', {}, site.greeting ?? words.greeting),
      element('div', { class: 'choices' }, ...CHAT_INTERESTS.map(choice)),
      problemLine('interest'),
    ),
    field('name', words.name, { autocomplete: 'name', maxlength: `${LIMITS.nameCharacters}` }),
    field('phone', words.phone, { type: 'tel', autocomplete: 'tel' }, words.phoneHint),
    field('body', words.firstMessage, { rows: '2' }),
    problemLine('form'),
    submit,
    element('p', { class: 'hint centred' }, words.emergencies),
  );
  return { node: form, update: () => undefined, focus: () => form.querySelector('input')?.focus() };
}
