import { emailField } from '@home-care-crm/core/common/fields';
import type { Language, Phrase } from '@home-care-crm/core/common/language';
import { wordsOf } from '@home-care-crm/core/common/words';
import type { ColumnUse } from '@home-care-crm/core/contacts/importing';
import { LONGEST_TAG, MOST_NUMBERS, MOST_TAGS } from '@home-care-crm/core/contacts/schemas';
import { distinctTags } from '@home-care-crm/core/contacts/tags';
import type { ContactType, OptOutAuthor } from '@home-care-crm/core/contacts/types';
import type { Layout } from './columns';
import { NOTES } from './notes';
import { readNumbers } from './readNumbers';

/** How an export says that the contact opted out themselves. */
export const TEXTED_STOP = 'texted STOP';
/** Google's separator, which lets a tag have a comma in it. */
export const BETWEEN_VALUES = ':::';

const LONGEST_CELL = 4000;
const GOOGLES_OWN_LABEL = /^\* (my ?contacts|starred)$/i;
const NO_VALUE = /^(n\/a|null|none|-+|#n\/a)$/i;
const YES = /^(y|yes|true|t|1|x|si|verdadero|on|optedin|subscribed)$/;
const NO = /^(n|no|false|f|0|falso|off|inactive|disabled)$/;
const OPTED_OUT = /^(optedout|optout|stop|dnd|unsubscribed|enabled|active)$/;
const TYPES: [ContactType, RegExp][] = [
  ['client', /^(client|cliente|patient|paciente|customer)s?$/],
  ['caregiver', /^(caregivers?|cuidador(a|as|es)?|aides?|applicants?|candidates?)$/],
  ['other', /^(other|otr[oa])s?$/],
];
const LANGUAGES: [Language, RegExp][] = [
  ['es', /^(es(us|mx|es)?|spa|spanish|espanol)$/],
  ['en', /^(en(us|gb)?|eng|english|ingles)$/],
];
const emailSchema = emailField();

/** What one row says. */
export interface FilePerson {
  row: number;
  id: string;
  name: string;
  numbers: string[];
  email: string | null;
  type?: ContactType;
  tags: string[];
  /** False when the row says that they may be texted. */
  optOut?: OptOutAuthor | false;
  language?: Language;
  practice: boolean;
  warnings: Phrase[];
}

type Values = (use: ColumnUse) => string[];
type Warn = (note: Phrase) => void;

const keyword = (text = ''): string => wordsOf(text.replace(/\.0+$/, '')).join('');
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function named<Value>(words: [Value, RegExp][], text?: string): Value | undefined {
  const said = keyword(text);
  return words.find(([, pattern]) => pattern.test(said))?.[0];
}

function readName(values: Values): string {
  const [[whole], [first], [last = '']] = [values('name'), values('firstName'), values('lastName')];
  // Beside a surname, a column called "Name" holds the first name.
  const parts = whole && (first ?? whole.includes(last)) ? [whole] : [first ?? whole, last];
  const name = oneLine(parts.join(' ')).trim() || oneLine(values('company')[0] ?? '');
  return /[\p{L}\p{N}\p{Emoji_Presentation}]/u.test(name) ? name : '';
}

function readEmail(values: Values, warn: Warn): string | null {
  let email: string | null = null;
  for (const piece of values('email').flatMap(cell => cell.split(/:::|[;,\n]/))) {
    const typed = (/<(.+)>/.exec(piece)?.[1] ?? piece).trim().replace(/^mailto:/i, '');
    const address = typed.toLowerCase();
    if (!typed || address === email) continue;
    if (!emailSchema.isValidSync(address)) warn(NOTES.badEmail(typed));
    else if (email) warn(NOTES.spareEmail(typed));
    else email = address;
  }
  return email;
}

function readTags(values: Values): string[] {
  return values('tags')
    .flatMap(cell => cell.split(cell.includes(BETWEEN_VALUES) ? BETWEEN_VALUES : /[;,|\n]/))
    .map(tag => oneLine(tag).trim())
    .filter(tag => tag && !GOOGLES_OWN_LABEL.test(tag));
}

/** Tags such as "Clients" give the type, unless they disagree. */
function typeAmong(tags: string[]): ContactType | undefined {
  const types = new Set(tags.flatMap(tag => named(TYPES, tag) ?? []));
  return types.size === 1 ? [...types][0] : undefined;
}

function readOptOut(values: Values, warn: Warn): FilePerson['optOut'] {
  const answers = (['optOut', 'optIn'] as const).flatMap(use =>
    values(use).map((typed): FilePerson['optOut'] => {
      const said = keyword(typed);
      const [allows, forbids] = use === 'optOut' ? [NO, YES] : [YES, NO];
      if (said === keyword(TEXTED_STOP)) return 'contact';
      if (allows.test(said)) return false;
      if (!forbids.test(said) && !OPTED_OUT.test(said)) warn(NOTES.unclearOptOut(typed));
      return 'staff';
    }),
  );
  return answers.find(Boolean) ?? answers[0];
}

export function readPerson(
  { row, cells: whole }: { row: number; cells: string[] },
  { placesOf, phones }: Layout,
  country: string,
): FilePerson {
  const cells = whole.map(cell => (NO_VALUE.test(cell) ? '' : cell.slice(0, LONGEST_CELL)));
  const values: Values = use => placesOf[use]?.flatMap(place => cells[place] || []) ?? [];
  const warnings: Phrase[] = [];
  const warn: Warn = note => void warnings.push(note);

  const [typeWord] = values('type');
  const type = named(TYPES, typeWord);
  // A type of the file's own, such as "Lead", is worth keeping as a tag.
  const allTags = distinctTags([...readTags(values), ...(typeWord && !type ? [typeWord] : [])]);
  const tags = allTags.filter(tag => tag.length <= LONGEST_TAG).slice(0, MOST_TAGS);
  const numbers = readNumbers(cells, phones, country, warn);
  if (tags.length < allTags.length || numbers.length > MOST_NUMBERS) warn(NOTES.overLimits);
  const name = readName(values);
  return {
    row,
    id: values('id')[0] ?? '',
    // Phones and other products name an unknown caller after their number.
    name: numbers.length > 0 && /^[\d\s()+.-]{7,}$/.test(name) ? '' : name,
    numbers: numbers.slice(0, MOST_NUMBERS),
    email: readEmail(values, warn),
    type: type ?? typeAmong(tags),
    tags,
    optOut: readOptOut(values, warn),
    language: named(LANGUAGES, values('language')[0]),
    practice: YES.test(keyword(values('practice')[0])),
    warnings,
  };
}
